/* Before the table in tab order but drawn after it, so that its appearance moves no row. */
.bulkBar {
  position: sticky;
  z-index: 10;
  bottom: 0;
  order: 1;
  padding: 10px 14px;
  border-top: 1px solid var(--color-border);
  background: var(--color-accent-surface);
}

:global(html):has(.bulkBar) {
  scroll-padding-bottom: 128px;
}

.bulkActions {
  gap: 6px;
  margin-left: auto;
}

.results {
  max-height: 280px;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}

.results > li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
  padding: var(--space-xs) 0;
  border-bottom: 1px solid var(--color-border);
  overflow-wrap: anywhere;
  content-visibility: auto;
  contain-intrinsic-size: auto 24px;
}

@media (max-width: 720px) {
  .bulkActions {
    flex-basis: 100%;
    flex-wrap: nowrap;
    margin: calc(-1 * var(--space-xxs));
    padding: var(--space-xxs);
    overflow-x: auto;
  }
}
