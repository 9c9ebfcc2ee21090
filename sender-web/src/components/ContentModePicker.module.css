.picker {
  display: flex;
  padding: 3px;
  border-radius: var(--radius-pill);
  background: var(--color-background);
}

.option {
  position: relative;
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: var(--space-xs);
  min-height: 38px;
  border-radius: inherit;
  color: var(--color-text-secondary);
  font-size: 0.875rem;
  font-weight: 600;
}

.option:has(:checked) {
  background: var(--color-surface);
  box-shadow: 0 0 0 1px var(--color-border-control);
  color: var(--color-accent);
}

.option input {
  position: absolute;
  inset: 0;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}
