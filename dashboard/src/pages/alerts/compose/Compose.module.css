.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(230px, 100%), 1fr));
  gap: var(--space-sm);
  padding: 0;
  list-style: none;
}

.tile {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  width: 100%;
  height: 100%;
  padding: var(--space-sm);
  border: 1px solid var(--color-border-control);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  text-align: left;
  cursor: pointer;
}

.tile:hover {
  background: var(--color-surface-muted);
}

.tile:active {
  background: var(--color-accent-surface);
}

.tileIcon {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: var(--radius-control);
}

.tileText {
  display: flex;
  flex-direction: column;
  min-width: 0;
  font-size: 13px;
}

.tileText > strong {
  display: -webkit-box;
  overflow: hidden;
  font-size: 15px;
  line-height: 1.3;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.noMessages {
  justify-content: space-between;
}

.facts {
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 0;
  list-style: none;
}

.facts > li {
  display: flex;
  gap: var(--space-xs);
  overflow-wrap: anywhere;
}

.facts svg {
  margin-top: 2px;
  color: var(--color-text-secondary);
}

/* The second half of a double tap on a tile must not land on the send button. */
dialog:has(.confirmation) {
  animation: ignorePointer 400ms !important;
}

@keyframes ignorePointer {
  from,
  to {
    pointer-events: none;
  }
}

@media (max-width: 720px) {
  .tiles {
    gap: var(--space-xs);
  }
}
