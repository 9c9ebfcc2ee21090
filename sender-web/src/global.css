@import '@fontsource-variable/fraunces';
@import '@fontsource-variable/inter';
@import '@hallbeam/theme/variables.css';

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--color-background-warm);
  color: var(--color-text);
  font: 1rem/1.5 var(--font-body);
  -webkit-font-smoothing: antialiased;
}

button,
input {
  color: inherit;
  font: inherit;
}

svg {
  flex: none;
}

:focus-visible {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}

[data-tone='accent'] {
  --tone: var(--color-accent);
  --tone-surface: var(--color-accent-surface);
}

[data-tone='success'] {
  --tone: var(--color-success);
  --tone-surface: var(--color-success-surface);
}

[data-tone='warning'] {
  --tone: var(--color-warning);
  --tone-surface: var(--color-warning-surface);
}

[data-tone='error'] {
  --tone: var(--color-error);
  --tone-surface: var(--color-error-surface);
}
