.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--space-md);
}

@media (min-width: 860px) {
  .layout {
    grid-template: auto 1fr / minmax(0, 1fr) minmax(300px, 36%);
  }

  .main {
    grid-area: 1 / 1 / span 2;
  }
}
