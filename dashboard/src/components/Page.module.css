.page {
  display: flex;
  flex-direction: column;
  gap: 22px;
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: var(--space-sm) var(--space-md);
}

.heading {
  flex: 1 1 240px;
  min-width: 0;
}

.heading h1 {
  font-size: 30px;
  line-height: 40px;
  overflow-wrap: anywhere;
}

.heading > p {
  color: var(--color-text-secondary);
}

.back {
  flex-basis: 100%;
  margin: calc(-1 * var(--space-xs)) 0 calc(-1 * var(--space-sm)) calc(-1 * var(--space-xxs));
}

.back > a {
  display: inline-flex;
  align-items: center;
  gap: 2px;
  min-height: calc(var(--control-height) - 8px);
  color: var(--color-text-secondary);
  font-weight: 500;
  text-decoration: none;
}

.back > a:hover {
  color: var(--color-text);
}

@media (max-width: 720px) {
  .page {
    gap: var(--space-md);
  }

  .heading h1 {
    font-size: 26px;
    line-height: 32px;
  }

  .heading > p {
    margin-top: var(--space-xxs);
  }

  .actions {
    flex-basis: 100%;
  }

  .actions > * {
    flex-grow: 1;
  }
}
