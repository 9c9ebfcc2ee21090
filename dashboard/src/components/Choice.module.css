.choice {
  position: relative;
  display: flex;
  align-items: flex-start;
  gap: var(--space-sm);
  padding-block: var(--space-xxs);
  cursor: pointer;
}

.choice:has(:disabled) {
  cursor: not-allowed;
}

.choice > input {
  flex: none;
  width: 16px;
  height: 16px;
  margin: 2px 0;
  accent-color: var(--color-accent);
  cursor: inherit;
}

.checkbox > input:not(:checked, :indeterminate),
.radio > input:not(:checked) {
  border: 1px solid color-mix(in srgb, var(--color-text-secondary) 75%, white);
  border-radius: 4px;
  background: var(--color-surface);
  appearance: none;
}

.radio > input:not(:checked) {
  border-radius: 50%;
}

.text {
  display: grid;
  flex: 1;
  min-width: 0;
  font-weight: 500;
  overflow-wrap: anywhere;
}

.description {
  color: var(--color-text-secondary);
  font-size: 13px;
  font-weight: 400;
}

.switch {
  flex-direction: row-reverse;
  align-items: center;
  gap: var(--space-md);
}

.switch > input {
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: var(--radius-pill);
  background: radial-gradient(circle, var(--color-surface) 8.5px, transparent 9.5px) left / 24px
    no-repeat;
  background-color: color-mix(in srgb, var(--color-text-secondary) 75%, white);
  appearance: none;
  transition:
    background-position 120ms,
    background-color 120ms;
}

.switch > input:checked {
  background-color: var(--color-accent);
  background-position: right;
}

.switch > input:disabled {
  opacity: 0.5;
}

@media (forced-colors: active) {
  .switch > input {
    appearance: auto;
  }
}

.group {
  display: grid;
  gap: var(--space-xxs);
  margin-top: 6px;
}

@media (max-width: 720px) {
  .choice {
    padding-block: var(--space-sm);
  }

  .group {
    gap: 0;
  }

  .group > p {
    margin-top: 6px;
  }
}
