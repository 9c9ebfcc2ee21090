.row {
  display: flex;
  gap: var(--space-xs);
}

.row > input {
  font-family: var(--font-monospace);
  font-size: 13px;
}
