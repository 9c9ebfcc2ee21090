.badge {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 5px;
  padding: 3px 10px;
  border-radius: var(--radius-pill);
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}

.progress {
  display: flex;
  flex-direction: column;
  gap: var(--space-xs);
}

.progress > p {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 var(--space-sm);
  font-variant-numeric: tabular-nums;
}

.progress strong {
  font: 500 22px/1.25 var(--font-headline);
}

.progress span {
  color: var(--color-error);
  font-weight: 600;
}

.progress > progress {
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--color-border);
  appearance: none;
}

.progress > progress::-webkit-progress-bar {
  background: transparent;
}

.progress > progress::-webkit-progress-value {
  background: var(--color-success);
  transition: width 400ms;
}

.progress > progress::-moz-progress-bar {
  background: var(--color-success);
}

/* Content beside a preview of the display. */
.split {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(380px, 100%), 1fr));
  align-items: start;
  gap: var(--space-lg);
}

.sticky {
  position: sticky;
  top: var(--space-lg);
}

.fullText {
  white-space: pre-line;
}

.disclosure > summary {
  width: fit-content;
  padding: var(--space-xxs) 0;
  color: var(--color-accent);
  font-weight: 600;
  cursor: pointer;
}

.disclosure[open] > summary {
  margin-bottom: var(--space-xs);
}

.code {
  margin: 0;
  padding: var(--space-sm);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-control);
  background: var(--color-surface-muted);
  font: 12px/1.5 var(--font-monospace);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

@media (max-width: 720px) {
  .disclosure > summary {
    padding: var(--space-sm) 0;
  }
}
