.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

.label {
  font-size: 0.875rem;
  font-weight: 600;
}

.error {
  color: var(--color-error);
  font-size: 0.875rem;
}

.control {
  display: flex;
  align-items: center;
  padding-right: var(--space-md);
  border: 1px solid var(--color-border-control);
  border-radius: var(--radius-control);
}

.control:has([aria-invalid='true']) {
  border-color: var(--color-error);
}

.control:focus-within {
  outline: 2px solid var(--color-accent);
  outline-offset: -1px;
}

.control input {
  flex: 1;
  min-width: 0;
  height: 48px;
  padding: 0 var(--space-xs) 0 var(--space-md);
  border: 0;
  outline: 0;
  background: none;
  font-size: 1.0625rem;
  text-overflow: ellipsis;
}

.control input::placeholder {
  color: var(--color-text-secondary);
}
