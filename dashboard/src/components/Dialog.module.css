.dialog {
  width: 480px;
  max-width: calc(100vw - 2 * var(--space-sm));
  max-height: calc(100dvh - 2 * var(--space-sm));
  padding: var(--space-lg);
  border: 0;
  border-radius: var(--radius-card-large);
  background: var(--color-surface);
  color: inherit;
  box-shadow: var(--shadow-overlay);
  overscroll-behavior: contain;
}

.dialog::backdrop {
  background: rgb(37 35 31 / 45%);
}

.opaque::backdrop {
  background: var(--color-background);
}

.large {
  width: 800px;
}

.header {
  display: flex;
  align-items: flex-start;
  justify-content: space-between;
  gap: var(--space-sm);
}

.header > h2 {
  align-self: center;
  font-size: 22px;
  overflow-wrap: anywhere;
}

.header > button {
  margin-right: calc(-1 * var(--space-xs));
}

.description {
  margin-top: var(--space-xxs);
  color: var(--color-text-secondary);
}

.body {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  margin-top: var(--space-md);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: var(--space-xs);
  margin-top: var(--space-xs);
}

@media (max-width: 720px) {
  .dialog {
    margin-bottom: var(--space-sm);
    padding: var(--space-md) 20px 20px;
  }

  .actions > * {
    flex: 1 1 auto;
  }
}
