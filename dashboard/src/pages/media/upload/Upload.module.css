.list {
  max-height: 340px;
  padding: 0;
  overflow-y: auto;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  list-style: none;
}

.row {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-sm) 14px;
}

.row + .row {
  border-top: 1px solid var(--color-border);
}

.icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: var(--color-accent-surface);
  color: var(--color-accent);
}

.failed .icon {
  background: var(--color-error-surface);
  color: var(--color-error);
}

.text {
  flex: 1;
  min-width: 0;
}

.text > strong {
  display: block;
  overflow: hidden;
  text-align: left;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.text > p {
  color: var(--color-error);
  font-size: 13px;
}

.progress {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 var(--space-sm);
  color: var(--color-text-secondary);
  font-size: 13px;
  font-variant-numeric: tabular-nums;
}

.progress > span {
  flex: 0 0 128px;
}

.bar {
  flex: 1 1 140px;
  height: 6px;
  margin-block: 6px;
  overflow: hidden;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--color-border);
  appearance: none;
}

.bar::-webkit-progress-bar {
  background: transparent;
}

.bar::-webkit-progress-value {
  background: var(--color-accent);
  transition: width 200ms;
}

.bar::-moz-progress-bar {
  background: var(--color-accent);
}

.overlay {
  position: fixed;
  z-index: 20;
  inset: 0;
  display: grid;
  padding: var(--space-lg);
  background: color-mix(in srgb, var(--color-accent-surface) 92%, transparent);
}

.overlay > div {
  display: grid;
  place-content: center;
  place-items: center;
  gap: var(--space-sm);
  border: 2px dashed var(--color-accent);
  border-radius: var(--radius-card-large);
  color: var(--color-accent);
  font: 500 30px var(--font-headline);
  pointer-events: none;
}
