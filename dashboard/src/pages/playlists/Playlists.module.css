.toolbar {
  display: flex;
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(280px, 100%), 1fr));
  gap: 20px;
  padding: 0;
  list-style: none;
}

.card {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  transition: box-shadow 120ms;
}

.card:hover {
  box-shadow: 0 8px 24px rgb(37 35 31 / 12%);
}

.card:has(a:focus-visible) {
  outline: var(--focus-outline);
  outline-offset: 2px;
}

.cardBody {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
  padding: 14px var(--space-md) var(--space-md);
  border-top: 1px solid var(--color-border);
}

.cardBody h2 {
  font-size: 19px;
  overflow-wrap: anywhere;
}

.cardBody a {
  outline: none;
  color: inherit;
  text-decoration: none;
}

/* Makes the whole card the link's target. */
.cardBody a::after {
  content: '';
  position: absolute;
  inset: 0;
}

.cardFooter {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-xs);
  margin-top: auto;
  padding-top: var(--space-sm);
  color: var(--color-text-secondary);
  font-size: 13px;
}

.displayList {
  height: min(336px, 100dvh - 420px);
  min-height: 168px;
  overflow-y: auto;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-control);
}

.displayList > ul {
  position: relative;
  padding: 0;
  list-style: none;
}

.displayRow {
  position: absolute;
  inset-inline: 0;
  border-bottom: 1px solid var(--color-border);
}

.displayRow:hover {
  background: var(--color-surface-muted);
}

.displayRow > label {
  align-items: center;
  height: 100%;
  padding: 0 14px;
}

.displayRow span > span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.selectionSummary {
  justify-content: space-between;
  margin-block: calc(-1 * var(--space-xs));
  padding-inline: 15px 0;
}
