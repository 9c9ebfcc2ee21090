.grid {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  gap: 14px;
}

.card {
  display: flex;
  flex-wrap: wrap;
  align-content: flex-start;
  align-items: baseline;
  gap: 0 10px;
  padding: 15px 18px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  color: var(--color-text);
  text-decoration: none;
}

a.card:hover {
  border-color: var(--color-border-control);
}

.label {
  flex-basis: 100%;
  color: var(--color-text-secondary);
  font-weight: 500;
}

.value {
  font: 500 36px/47px var(--font-headline);
}

.alarming {
  color: var(--color-error);
}

.detail {
  color: var(--color-text-secondary);
  font-size: 13px;
}

@media (max-width: 720px) {
  .grid {
    grid-auto-flow: row;
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: var(--space-xs);
  }

  .card {
    padding: var(--space-sm) 14px;
  }

  .value {
    font-size: 28px;
    line-height: 34px;
  }

  .detail {
    flex-basis: 100%;
  }
}
