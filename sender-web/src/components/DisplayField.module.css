.availability {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: 600;
}

.recents {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs);
  margin-top: var(--space-xs);
}

.recent {
  display: flex;
  align-items: center;
  gap: 6px;
  max-width: 100%;
  min-height: 32px;
  padding: 0 var(--space-sm);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-pill);
  background: var(--color-surface-muted);
  font-size: 0.8125rem;
  font-weight: 500;
  cursor: pointer;
}

.recent:is(:hover, [aria-pressed='true']) {
  border-color: transparent;
  background: var(--color-accent-surface);
  color: var(--color-accent);
}

.recent span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
