.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-xs);
  min-height: 52px;
  padding: 0 var(--space-xl);
  border: 1px solid transparent;
  border-radius: var(--radius-pill);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
  transition: background-color 120ms;
}

.primary {
  composes: button;
  background: var(--color-accent);
  color: var(--color-on-accent);
}

.primary:is(:hover, :active) {
  background: var(--color-accent-pressed);
}

.secondary {
  composes: button;
  border-color: var(--color-border-control);
  background: var(--color-surface);
  color: var(--color-text);
}

.quiet {
  composes: button;
  min-height: 44px;
  background: none;
  color: var(--color-accent);
}

:is(.secondary, .quiet):is(:hover, :active) {
  background: var(--color-accent-surface);
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
}

.row > .button {
  flex: 1;
  min-height: 48px;
  padding: 0 var(--space-md);
  white-space: nowrap;
}
