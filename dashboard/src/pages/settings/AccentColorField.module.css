.row {
  display: flex;
  gap: var(--space-xs);
}

.row > input {
  max-width: 130px;
}

.row > [type='color'] {
  flex: none;
  width: var(--control-height);
  height: var(--control-height);
  padding: var(--space-xxs);
  border: 1px solid var(--color-border-control);
  border-radius: var(--radius-control);
  background: var(--color-surface);
  cursor: pointer;
}

.row > ::-webkit-color-swatch-wrapper {
  padding: 0;
}

.row > ::-webkit-color-swatch {
  border: 0;
  border-radius: 6px;
}

.row > ::-moz-color-swatch {
  border: 0;
  border-radius: 6px;
}
