.export {
  margin-left: auto;
}

.bulkBar {
  position: sticky;
  z-index: 10;
  top: 0;
  padding: 10px 14px;
  background: var(--color-accent-surface);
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

@media (min-width: 721px) {
  div.narrowOnly {
    display: none;
  }
}

/* Below the shell's top bar. */
@media (max-width: 1000px) {
  .bulkBar {
    top: calc(var(--control-height) + 2 * var(--space-xs));
  }
}

@media (max-width: 720px) {
  .export {
    flex-basis: 100%;
    margin-block: -6px -10px;
  }

  .bulkActions {
    flex-basis: 100%;
    flex-wrap: nowrap;
    margin: calc(-1 * var(--space-xxs));
    padding: var(--space-xxs);
    overflow-x: auto;
  }
}
