.notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-xs) var(--space-md);
  padding: var(--space-sm) var(--space-md);
  border-radius: var(--radius-control);
}

.message {
  display: flex;
  flex: 1 1 220px;
  gap: 10px;
  min-width: 0;
  overflow-wrap: anywhere;
}

.message > svg {
  margin-top: 1px;
}

.message > div > strong:first-child {
  display: block;
}

.message a {
  color: inherit;
  font-weight: 600;
}
