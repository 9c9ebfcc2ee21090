.shell {
  display: grid;
  grid-template-columns: 224px minmax(0, 1fr);
  min-height: 100dvh;
  /* Continues the sticky sidebar's background down a page that is printed or captured whole. */
  background: linear-gradient(
    90deg,
    var(--color-surface-muted) 223px,
    var(--color-border) 0 224px,
    transparent 0
  );
}

.main {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  width: 100%;
  max-width: 1480px;
  margin-inline: auto;
  padding: 30px 36px var(--space-xxl);
  outline: none;
}

.skipLink {
  position: fixed;
  z-index: 30;
  top: var(--space-xs);
  left: var(--space-xs);
  padding: var(--space-sm) var(--space-md);
  border-radius: var(--radius-control);
  background: var(--color-surface);
  font-weight: 600;
}

.skipLink:not(:focus) {
  translate: 0 -200%;
  opacity: 0;
}

.progress {
  position: fixed;
  z-index: 30;
  inset: 0 10% auto 0;
  height: 3px;
  background: var(--color-accent);
  transform-origin: left;
  animation: advance 4s 150ms ease-out both;
}

@keyframes advance {
  from {
    scale: 0 1;
  }
}

@media (max-width: 1000px) {
  /* Keeps a focused control from scrolling to behind the top bar. */
  :global(html):has(.shell) {
    scroll-padding-top: 72px;
  }

  .shell {
    display: block;
    background: none;
  }

  .main {
    padding: 20px var(--space-md) var(--space-xxl);
  }
}
