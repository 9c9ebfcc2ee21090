@import '@fontsource-variable/fraunces/opsz.css';
@import '@fontsource-variable/inter';
@import '@hallbeam/theme/variables.css';

:root {
  --control-height: 40px;
  --control-font-size: 14px;
  --font-monospace: ui-monospace, Menlo, Consolas, monospace;
  --shadow-overlay: 0 16px 48px rgb(37 35 31 / 18%);
  --focus-outline: 2px solid var(--color-accent);
}

/* Thumb-sized controls; iOS zooms into a field whose text is under 16px. */
@media (max-width: 720px) {
  :root {
    --control-height: 44px;
    --control-font-size: 16px;
  }
}

/* Layered, so that a CSS module wins whichever chunk loads first. */
@layer base {
  *,
  *::before,
  *::after {
    box-sizing: border-box;
  }

  body {
    margin: 0;
    background: var(--color-background);
    color: var(--color-text);
    font: 400 14px/1.45 var(--font-body);
    overflow-wrap: break-word;
    -webkit-font-smoothing: antialiased;
  }

  body:has(dialog[open]) {
    overflow: hidden;
  }

  h1,
  h2,
  h3,
  p,
  ul,
  ol,
  dl,
  dd,
  figure {
    margin: 0;
  }

  h1,
  h2 {
    font-family: var(--font-headline);
    font-weight: 500;
    line-height: 1.2;
  }

  h3 {
    font-size: 14px;
    font-weight: 600;
  }

  strong {
    font-weight: 600;
  }

  a {
    color: var(--color-accent);
    text-underline-offset: 2px;
  }

  button,
  input,
  select,
  textarea {
    color: inherit;
    font: inherit;
  }

  fieldset {
    min-width: 0;
    margin: 0;
    padding: 0;
    border: 0;
  }

  .lucide {
    flex: none;
  }

  :focus-visible {
    outline: var(--focus-outline);
    outline-offset: 2px;
  }
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  *,
  *::before,
  *::after {
    animation: none !important;
    transition: none !important;
  }
}
