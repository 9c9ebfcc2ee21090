.saveBar {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
}

.saveBar > span {
  flex: 1;
  min-width: 0;
  font-weight: 500;
}

.dirty {
  position: sticky;
  z-index: 10;
  bottom: var(--space-sm);
  padding: var(--space-sm) var(--space-sm) var(--space-sm) var(--space-md);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-overlay);
}

/* Keeps a focused field from scrolling to behind the bar. */
:global(html):has(.dirty) {
  scroll-padding-bottom: 96px;
}
