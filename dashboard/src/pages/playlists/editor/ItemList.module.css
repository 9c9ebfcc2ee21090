.scroller {
  max-height: max(360px, 100dvh - 300px);
  overflow-y: auto;
  /* Scroll anchoring would follow a row that the keyboard moves. */
  overflow-anchor: none;
}

.scroller > ol {
  position: relative;
  padding: 0;
  list-style: none;
}

.row,
.dragged {
  display: flex;
  background: var(--color-surface);
  user-select: none;
  -webkit-touch-callout: none;
}

.row {
  position: absolute;
  inset-inline: 0;
  border-bottom: 1px solid var(--color-border);
}

.row:hover {
  background: var(--color-surface-muted);
}

.row.selected {
  background: var(--color-accent-surface);
  box-shadow: inset 3px 0 0 var(--color-accent);
}

.dragSource > * {
  opacity: 0;
}

.dragged {
  height: 100%;
  border-radius: var(--radius-control);
  box-shadow: var(--shadow-overlay);
  cursor: grabbing;
}

.handle,
.summary {
  padding: 0;
  border: 0;
  border-radius: var(--radius-control);
  outline-offset: -3px;
  background: none;
}

.handle {
  display: grid;
  flex: none;
  place-content: center;
  place-items: center;
  gap: 2px;
  width: 44px;
  color: var(--color-text-secondary);
  font-size: 12px;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  cursor: grab;
}

.summary {
  display: flex;
  flex: 1;
  align-items: center;
  gap: var(--space-sm);
  min-width: 0;
  margin-left: calc(-1 * var(--space-xxs));
  padding: 0 var(--space-sm) 0 var(--space-xxs);
  text-align: left;
  cursor: pointer;
}

.dragged > * {
  cursor: inherit;
}

.picture {
  flex: none;
  width: 96px;
  overflow: hidden;
  border-radius: 6px;
  box-shadow: 0 0 0 1px rgb(37 35 31 / 12%);
}

.text {
  display: grid;
  min-width: 0;
}

.text > * {
  overflow: hidden;
  text-align: left;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.text > span {
  color: var(--color-text-secondary);
  font-size: 13px;
}

.text > .error {
  display: flex;
  align-items: center;
  gap: var(--space-xxs);
  color: var(--color-error);
  font-weight: 600;
}
