.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(var(--tile-width, 220px), 1fr));
  gap: var(--space-lg) var(--space-md);
  padding: 0;
  list-style: none;
}

.tile {
  display: flex;
  flex-direction: column;
  gap: 2px;
  width: 100%;
  padding: 0;
  border: 0;
  border-radius: var(--radius-control);
  outline-offset: 4px;
  background: none;
  color: inherit;
  text-align: start;
  text-decoration: none;
  cursor: pointer;
}

.picture {
  position: relative;
  display: block;
  width: 100%;
  margin-bottom: var(--space-xs);
  overflow: hidden;
  border-radius: var(--radius-control);
  box-shadow: 0 0 0 1px var(--color-border);
  transition: box-shadow 120ms;
}

.tile:hover .picture {
  box-shadow:
    0 0 0 1px var(--color-border-control),
    0 6px 18px rgb(37 35 31 / 16%);
}

.tile:active .picture {
  opacity: 0.85;
}

.tile[aria-pressed='true'] .picture {
  box-shadow:
    0 0 0 2px var(--color-surface),
    0 0 0 4px var(--color-accent);
}

.title {
  width: 100%;
  overflow: hidden;
  font-weight: 600;
  text-align: left;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.details {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 2px var(--space-xs);
  width: 100%;
  min-height: 24px;
  color: var(--color-text-secondary);
  font-size: 13px;
}

.badge {
  position: absolute;
  right: var(--space-xs);
  bottom: var(--space-xs);
  display: flex;
  align-items: center;
  gap: var(--space-xxs);
  padding: 2px var(--space-xs);
  border-radius: var(--radius-pill);
  background: var(--color-text);
  color: var(--color-on-accent);
  font-size: 12px;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}

.selection {
  composes: badge;
  inset: var(--space-xs) auto auto var(--space-xs);
  justify-content: center;
  min-width: 24px;
  height: 24px;
  padding: 0 var(--space-xxs);
  background: var(--color-accent);
  box-shadow: 0 0 0 2px var(--color-surface);
}

.inset {
  padding: 20px;
}

@media (max-width: 720px) {
  .grid {
    grid-template-columns: repeat(auto-fill, minmax(var(--narrow-tile-width, 130px), 1fr));
    gap: var(--space-md) var(--space-sm);
  }

  .inset {
    padding: 14px;
  }
}
