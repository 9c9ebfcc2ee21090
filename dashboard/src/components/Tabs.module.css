.tabs {
  display: flex;
  gap: var(--space-lg);
  margin-top: calc(-1 * var(--space-xs));
  overflow-x: auto;
  box-shadow: inset 0 -1px var(--color-border-control);
}

.tabs > a {
  display: flex;
  align-items: center;
  min-height: 44px;
  color: var(--color-text-secondary);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  outline-offset: -2px;
}

.tabs > a:hover {
  color: var(--color-text);
}

.tabs > a[aria-current] {
  color: var(--color-accent);
  box-shadow: inset 0 -2px var(--color-accent);
}

@media (max-width: 720px) {
  .tabs {
    gap: 18px;
  }
}
