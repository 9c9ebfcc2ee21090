.cells {
  position: relative;
  display: flex;
  gap: var(--space-sm);
}

.input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
}

.cell {
  display: grid;
  flex: 1;
  place-items: center;
  height: 4.5rem;
  border: 1px solid var(--color-border-control);
  border-radius: var(--radius-control);
  font-size: 2rem;
  font-variant-numeric: tabular-nums;
  font-weight: 600;
}

.input[aria-invalid='true'] ~ .cell {
  border-color: var(--color-error);
}

.input:focus ~ .active {
  outline: 2px solid var(--color-accent);
  outline-offset: -1px;
}
