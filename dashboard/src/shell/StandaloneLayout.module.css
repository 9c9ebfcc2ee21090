.page {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-lg);
  min-height: 100dvh;
  padding: var(--space-xl) var(--space-md);
  background:
    radial-gradient(ellipse 46vmax 34vmax at 96% 0, var(--color-oval) 99.8%, transparent),
    radial-gradient(
      ellipse 36vmax 24vmax at 0 104%,
      var(--color-accent-surface) 99.8%,
      transparent
    ),
    var(--color-background-warm);
}

.card {
  width: min(420px, 100%);
  gap: var(--space-lg);
  padding: clamp(20px, 6vw, var(--space-xl));
  border-radius: var(--radius-card-large);
}

.card h1 {
  font-size: 28px;
}

.description {
  margin-top: var(--space-xs);
  color: var(--color-text-secondary);
}

.footer {
  max-width: 340px;
  color: var(--color-text-secondary);
  font-size: 13px;
  text-align: center;
}
