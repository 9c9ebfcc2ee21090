.message {
  font: 13px/1.5 var(--font-monospace);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.message > summary {
  padding-block: var(--space-xxs);
  cursor: pointer;
}
