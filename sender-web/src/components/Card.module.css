.card {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  width: min(100%, 27.5rem);
  padding: 28px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card-large);
  background: var(--color-surface);
}

.footnote {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-xs);
  max-width: 27.5rem;
  margin-top: calc(-1 * var(--space-xxs));
  color: var(--color-text-secondary);
  font-size: 0.875rem;
  text-align: center;
  text-wrap: balance;
}

@media (width < 600px) {
  .card {
    padding: 20px;
  }
}
