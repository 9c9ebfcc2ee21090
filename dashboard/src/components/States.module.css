.state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-xs);
  padding: var(--space-xxl) var(--space-lg);
  text-align: center;
}

.state > h2 {
  font-size: 22px;
}

.state > p {
  max-width: 420px;
  color: var(--color-text-secondary);
}

.icon {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  margin-bottom: var(--space-xs);
  border-radius: 50%;
  background: var(--color-accent-surface);
  color: var(--color-accent);
}

.errorIcon {
  background: var(--color-error-surface);
  color: var(--color-error);
}

.action {
  margin-top: var(--space-sm);
}

.skeleton {
  display: grid;
  gap: var(--space-lg);
  padding: var(--space-lg) 20px;
}

.skeleton > span {
  height: 20px;
  border-radius: var(--radius-pill);
  background: var(--color-border);
  animation: pulse 900ms ease-in-out infinite alternate;
  opacity: 0.7;
}

.skeleton > span:nth-child(3n + 2) {
  width: 72%;
}

.skeleton > span:nth-child(3n) {
  width: 86%;
}

@keyframes pulse {
  to {
    opacity: 0.3;
  }
}
