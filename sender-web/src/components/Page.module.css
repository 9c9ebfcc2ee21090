.page {
  position: relative;
  isolation: isolate;
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  overflow: clip;
}

.page::before {
  content: '';
  position: absolute;
  z-index: -1;
  top: -330px;
  left: max(53%, 100% - 620px);
  width: 820px;
  height: 700px;
  border-radius: 50%;
  background: var(--color-oval);
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: var(--space-lg) var(--space-xl) var(--space-xs);
  font: 1.4rem/1.6 var(--font-headline);
}

.brand svg {
  width: 26px;
  fill: var(--color-accent);
  stroke: var(--color-accent);
  stroke-linecap: round;
  stroke-linejoin: round;
}

.content {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-lg);
  padding: var(--space-xs) var(--space-md) min(9vh, 96px);
}

@media (width < 600px) {
  .page::before {
    top: -220px;
    left: 45%;
    width: 460px;
    height: 420px;
  }

  .brand {
    padding: var(--space-md);
  }
}
