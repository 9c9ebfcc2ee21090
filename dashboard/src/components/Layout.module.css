:where(.stack) {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  min-width: 0;
}

:where(.row) {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
  min-width: 0;
}

:where(.columns) {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(220px, 100%), 1fr));
  align-items: start;
  gap: var(--space-md);
}

.toolbar {
  padding: 14px;
  border-bottom: 1px solid var(--color-border);
}

.secondaryText {
  color: var(--color-text-secondary);
}
