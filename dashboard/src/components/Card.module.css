:where(.card) {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  min-width: 0;
  padding: 20px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
}

.flush {
  gap: 0;
  padding: 0;
  overflow: clip;
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
}

.flush > .header {
  padding: var(--space-md) 20px;
  border-bottom: 1px solid var(--color-border);
}

.heading {
  flex: 1 1 180px;
  min-width: 0;
}

.heading > h2 {
  font-size: 19px;
}

.heading > p {
  margin-top: var(--space-xxs);
  color: var(--color-text-secondary);
}

@media (max-width: 720px) {
  :where(.card),
  .flush > .header {
    padding: var(--space-md);
  }
}
