.steps {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(210px, 1fr));
  gap: var(--space-xs);
  padding: 0;
}

.steps > li {
  position: relative;
  display: flex;
  gap: var(--space-sm);
  padding: var(--space-sm);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-control);
}

.steps > li:hover,
.done {
  background: var(--color-surface-muted);
}

.steps :is(a, button) {
  padding: 0;
  border: 0;
  background: none;
  color: var(--color-accent);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

/* Extends the click target to the whole step. */
.steps :is(a, button)::after {
  content: '';
  position: absolute;
  inset: 0;
}

.steps .done :is(a, button),
.steps p {
  color: var(--color-text-secondary);
}

.steps p {
  font-size: 13px;
}

.marker {
  display: grid;
  flex: none;
  place-items: center;
  width: 26px;
  height: 26px;
  border-radius: 50%;
  background: var(--color-accent-surface);
  color: var(--color-accent);
  font-size: 13px;
  font-weight: 600;
}

.done .marker {
  background: var(--color-accent);
  color: var(--color-on-accent);
}
