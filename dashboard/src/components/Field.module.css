.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
}

.label {
  padding: 0;
  font-size: 13px;
  font-weight: 600;
}

.hint,
.error {
  color: var(--color-text-secondary);
  font-size: 13px;
}

.error {
  color: var(--color-error);
  font-weight: 500;
}

/* Zero specificity, so that a caller's class wins in any stylesheet order. */
:where(.control) {
  width: 100%;
  min-width: 0;
  min-height: var(--control-height);
  padding: 0 var(--space-sm);
  border: 1px solid var(--color-border-control);
  border-radius: var(--radius-control);
  background: var(--color-surface);
  font-size: var(--control-font-size);
}

input.control {
  text-overflow: ellipsis;
}

.control:focus-visible {
  outline-offset: -1px;
}

.control::placeholder {
  color: var(--color-text-secondary);
}

.control:disabled,
.control[readonly] {
  background: var(--color-surface-muted);
}

.control[aria-invalid='true'] {
  border-color: var(--color-error);
  outline-color: var(--color-error);
}

.textArea {
  padding-block: 10px;
  resize: vertical;
}

.adorned {
  position: relative;
  display: flex;
  align-items: center;
  min-width: 0;
}

.adorned > svg {
  position: absolute;
  pointer-events: none;
}

.select {
  padding-right: 38px;
  text-overflow: ellipsis;
  appearance: none;
  cursor: pointer;
}

.select + svg {
  right: 14px;
}

.filter {
  max-width: 240px;
}

.filter > .select {
  padding-left: var(--space-md);
  font-weight: 600;
  field-sizing: content;
}

.search {
  flex: 0 1 320px;
}

.search > svg {
  left: var(--space-md);
  color: var(--color-text-secondary);
}

.search > input {
  padding-left: 40px;
}

@media (max-width: 720px) {
  .search {
    flex: 1 1 100%;
  }

  .filter {
    flex: 1 1 40%;
    max-width: none;
  }

  .filter > .select {
    padding-left: var(--space-sm);
    font-size: 14px;
  }
}
