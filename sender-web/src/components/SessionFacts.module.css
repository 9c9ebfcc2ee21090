.facts {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: var(--space-sm);
  padding-bottom: var(--space-md);
  border-bottom: 1px solid var(--color-border);
}

.facts dt {
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
  font-weight: 500;
}

.facts dd {
  font-size: 1.25rem;
  font-variant-numeric: tabular-nums;
  font-weight: 600;
}

.quality {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  color: var(--tone);
}

.quality::before {
  content: '';
  width: 9px;
  height: 9px;
  border-radius: 50%;
  background: currentColor;
}

.code {
  letter-spacing: 0.18em;
}
