.sidebar {
  position: sticky;
  z-index: 20;
  top: 0;
  display: flex;
  flex-direction: column;
  height: 100dvh;
  overflow-y: auto;
  border-right: 1px solid var(--color-border);
  background: var(--color-surface-muted);
}

.bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: var(--space-lg);
}

.bar > button {
  display: none;
}

.navigation {
  display: flex;
  flex: 1;
  flex-direction: column;
  padding: 0 14px 20px;
}

.navigation > a {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--space-sm);
  height: var(--control-height);
  padding: 0 var(--space-sm);
  border-radius: var(--radius-control);
  color: color-mix(in srgb, var(--color-text) 30%, var(--color-text-secondary));
  font-weight: 500;
  text-decoration: none;
  outline-offset: -2px;
}

.navigation > a:hover {
  background: var(--color-background);
}

.navigation > a[aria-current] {
  background: var(--color-accent-surface);
  color: var(--color-accent);
  font-weight: 600;
}

.account {
  margin-top: auto;
}

.organization {
  margin: var(--space-xs) var(--space-sm) 0;
  padding-top: var(--space-md);
  border-top: 1px solid var(--color-border);
  color: var(--color-text-secondary);
  font-size: 12px;
}

.organization > strong {
  display: block;
  color: var(--color-text);
  font-size: 14px;
}

@media (max-width: 1000px) {
  .sidebar {
    height: auto;
    max-height: 100dvh;
    border-right: 0;
    border-bottom: 1px solid var(--color-border);
  }

  .bar {
    padding: var(--space-xs) var(--space-md);
  }

  .bar > button {
    display: inline-flex;
  }

  .navigation {
    padding-inline: var(--space-xs);
  }

  .navigation:not(.open) {
    display: none;
  }
}
