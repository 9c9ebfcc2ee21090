.button {
  --button-height: var(--control-height);
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--space-xs);
  max-width: 100%;
  min-height: var(--button-height);
  padding: 0 var(--space-md);
  border: 1px solid transparent;
  border-radius: var(--radius-control);
  font-size: 14px;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
  transition: background-color 120ms;
}

.button:active:not(:disabled) {
  translate: 0 1px;
}

.button:disabled {
  opacity: 0.5;
  cursor: not-allowed;
}

.primary {
  background: var(--color-accent);
  color: var(--color-on-accent);
}

.primary:hover:not(:disabled) {
  background: var(--color-accent-pressed);
}

.secondary,
.dangerOutline {
  border-color: var(--color-border-control);
  background: var(--color-surface);
  color: var(--color-text);
}

.ghost {
  background: transparent;
  color: var(--color-text-secondary);
}

.secondary:hover:not(:disabled),
.ghost:hover:not(:disabled) {
  background: var(--color-background);
  color: var(--color-text);
}

.dangerOutline {
  color: var(--color-error);
}

.dangerOutline:hover:not(:disabled) {
  background: var(--color-error-surface);
}

.danger {
  background: var(--color-error);
  color: var(--color-on-accent);
}

.danger:hover:not(:disabled) {
  background: color-mix(in srgb, var(--color-error) 85%, black);
}

@media (min-width: 721px) {
  .small {
    --button-height: 32px;
    padding: 0 var(--space-sm);
    font-size: 13px;
  }
}

.iconOnly {
  width: var(--button-height);
  padding: 0;
}

.spinner {
  animation: spin 900ms linear infinite;
}

@keyframes spin {
  to {
    rotate: 360deg;
  }
}
