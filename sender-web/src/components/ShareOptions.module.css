.options {
  position: relative;
}

.sound,
.summary {
  display: flex;
  align-items: center;
  width: fit-content;
  min-height: 2rem;
  font-size: 0.875rem;
  font-weight: 500;
  cursor: pointer;
}

.sound {
  position: absolute;
  gap: var(--space-xs);
}

.sound input {
  width: 18px;
  height: 18px;
  accent-color: var(--color-accent);
}

.summary {
  gap: var(--space-xxs);
  margin-left: auto;
  border-radius: var(--radius-control);
  color: var(--color-accent);
}

.summary::-webkit-details-marker {
  display: none;
}

[open] > .summary svg {
  rotate: 180deg;
}

.panel {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  padding: var(--space-sm) 0 var(--space-xs);
}
