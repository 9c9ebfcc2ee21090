.list > div {
  display: grid;
  grid-template-columns: minmax(0, min(40%, 180px)) minmax(0, 1fr);
  align-items: baseline;
  gap: var(--space-sm);
  padding-block: 9px;
  border-top: 1px solid var(--color-border);
}

.list > div:first-child {
  padding-top: 0;
  border-top: 0;
}

.list > div:last-child {
  padding-bottom: 0;
}

.list dt {
  color: var(--color-text-secondary);
}
