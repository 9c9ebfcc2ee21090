.ranking {
  display: grid;
  grid-template-columns: fit-content(45%) 1fr auto;
  gap: var(--space-sm);
  padding: 0;
}

.ranking > li {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: subgrid;
  align-items: center;
  overflow-wrap: anywhere;
}

.ranking a {
  color: inherit;
}

.ranking a:not(:hover) {
  text-decoration: none;
}

.ranking strong {
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.track {
  display: flex;
  height: 10px;
  border-radius: var(--radius-pill);
  background: var(--color-background);
}

.track > span {
  border-radius: inherit;
  background: var(--color-accent);
}
