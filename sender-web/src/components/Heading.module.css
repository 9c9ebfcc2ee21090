.heading {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-xs);
  max-width: min(100%, 46rem);
  overflow-wrap: anywhere;
  text-align: center;
  text-wrap: balance;
}

.badge {
  position: relative;
  display: grid;
  place-items: center;
  width: 68px;
  height: 68px;
  margin-bottom: var(--space-xs);
  border-radius: 50%;
  background: var(--tone-surface);
  box-shadow: 0 0 0 1px color-mix(in srgb, var(--tone) 14%, transparent);
  color: var(--tone);
}

.busy::after {
  content: '';
  position: absolute;
  inset: -7px;
  border: 2px solid transparent;
  border-top-color: var(--tone);
  border-radius: 50%;
}

@media (prefers-reduced-motion: no-preference) {
  .busy::after {
    animation: spin 1.2s steps(24) infinite;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

.title {
  font: 400 clamp(1.9rem, 6vw, 2.625rem) / 1.2 var(--font-headline);
  letter-spacing: -0.01em;
}

.message {
  max-width: 32rem;
  color: var(--color-text-secondary);
  font-size: 1.0625rem;
}
