.pagination {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  padding: var(--space-sm) 14px var(--space-sm) 20px;
  border-top: 1px solid var(--color-border);
}

.pagination > span {
  flex: 1;
  color: var(--color-text-secondary);
  font-size: 13px;
  font-variant-numeric: tabular-nums;
}
