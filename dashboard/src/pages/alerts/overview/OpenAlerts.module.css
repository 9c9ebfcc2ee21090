.card {
  overflow: hidden;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
}

.band {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  padding: 10px 20px;
  font-size: 13px;
  font-weight: 600;
}

.band > strong {
  font-weight: 800;
  letter-spacing: 0.04em;
}

.band > span {
  margin-left: auto;
  text-align: right;
}

.body {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 320px 216px;
  align-items: center;
  gap: var(--space-md) var(--space-xl);
  padding: 20px;
}

.heading > h2 {
  margin-bottom: var(--space-xxs);
  font: 700 18px/1.3 var(--font-body);
}

.heading a {
  color: inherit;
  text-decoration: none;
}

.actions {
  flex-wrap: nowrap;
  justify-content: flex-end;
}

@media (max-width: 1180px) {
  .body {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (max-width: 720px) {
  .band {
    padding-inline: var(--space-md);
  }

  .body {
    padding: var(--space-md);
  }

  .actions > * {
    flex: 1;
  }
}
