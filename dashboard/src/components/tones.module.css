.neutral {
  background: var(--color-background);
  color: var(--color-text-secondary);
}

.success {
  background: var(--color-success-surface);
  color: var(--color-success);
}

.info {
  background: var(--color-info-surface);
  color: var(--color-info);
}

.warning {
  background: var(--color-warning-surface);
  color: var(--color-warning);
}

.error {
  background: var(--color-error-surface);
  color: var(--color-error);
}
