.frame {
  border: 1px solid var(--color-border-control);
  border-radius: var(--radius-control);
  background: var(--color-surface);
}

.search {
  padding: var(--space-xs) var(--space-xs) 0;
}

.options {
  max-height: 248px;
  padding: var(--space-xs) var(--space-sm);
  overflow-y: auto;
}

.note {
  padding-block: var(--space-xs);
  color: var(--color-text-secondary);
  font-size: 13px;
}

.footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: calc(var(--control-height) + 1px);
  padding: 0 var(--space-xxs) 0 var(--space-sm);
  border-top: 1px solid var(--color-border);
  font-size: 13px;
}
