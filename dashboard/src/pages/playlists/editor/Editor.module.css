.workspace {
  display: grid;
  grid-template-columns: clamp(304px, 34%, 360px) minmax(0, 1fr);
  align-items: start;
  gap: 20px;
  scroll-margin-top: var(--space-md);
}

.listCard {
  position: sticky;
  top: var(--space-md);
}

.listHeader {
  display: grid;
  gap: var(--space-xs);
  padding: var(--space-sm) 14px 14px;
  border-bottom: 1px solid var(--color-border);
}

.listHeader > h2 {
  color: var(--color-text-secondary);
  font: 600 12px/1.45 var(--font-body);
}

.sources,
.largeSources {
  display: flex;
  gap: 6px;
}

.sources > button,
.largeSources > button {
  display: flex;
  flex: 1 1 auto;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: var(--control-height);
  padding: 0 6px;
  border: 1px solid var(--color-border-control);
  border-radius: var(--radius-control);
  background: var(--color-surface);
  font-size: 13px;
  cursor: pointer;
  transition: background-color 120ms;
}

:is(.sources, .largeSources) > button:hover {
  background: var(--color-accent-surface);
}

:is(.sources, .largeSources) > button:active {
  translate: 0 1px;
}

:is(.sources, .largeSources) svg {
  color: var(--color-accent);
}

.empty {
  align-items: center;
  gap: var(--space-xxs);
  padding-block: 64px 72px;
  text-align: center;
}

.empty > h2 {
  font-size: 24px;
}

.largeSources {
  flex-wrap: wrap;
  gap: var(--space-sm);
  width: min(660px, 100%);
  margin-top: var(--space-lg);
}

.largeSources > button {
  flex: 1 1 180px;
  flex-direction: column;
  gap: 2px;
  padding: var(--space-lg) var(--space-sm);
  border-radius: var(--radius-card);
  color: var(--color-text-secondary);
}

.largeSources strong {
  margin-top: var(--space-xs);
  color: var(--color-text);
  font-size: 15px;
}

.stage {
  padding: 20px;
  outline: none;
  border-bottom: 1px solid var(--color-border);
  background:
    radial-gradient(42% 120% at 6% 10%, var(--color-oval) 99.5%, transparent 100%),
    var(--color-background-warm);
}

.stage > figure {
  max-width: max(360px, 36dvh * 16 / 9);
  margin-inline: auto;
}

.fields {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-sm);
  padding: 14px 20px 20px;
}

/* Scrolls a focused control clear of the preview above it and the save bar below it. */
.fields :is(input, textarea, button) {
  scroll-margin-block: calc(36dvh + 96px) 104px;
}

.itemToolbar {
  display: flex;
  align-items: center;
  margin-right: calc(-1 * var(--space-xs));
}

.itemToolbar > div {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: var(--space-xs);
  min-width: 0;
}

.itemToolbar h2 {
  font-size: 19px;
}

.durationField {
  max-width: 220px;
}

.link {
  display: flex;
  align-items: center;
  align-self: flex-start;
  gap: 6px;
  min-height: 24px;
  margin-top: calc(-1 * var(--space-xs));
  font-weight: 500;
}

.saveBar {
  position: sticky;
  z-index: 2;
  bottom: var(--space-md);
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  padding: 10px 10px 10px 20px;
  border: 1px solid var(--color-border-control);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-overlay);
}

.saveBar > p {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  column-gap: var(--space-xs);
  color: var(--color-text-secondary);
}

.saveBar strong {
  color: var(--color-text);
}

.failedSave {
  border-color: var(--color-error);
}

.failedSave > p,
.failedSave strong {
  color: var(--color-error);
}

.dialogInspector {
  margin-inline: -20px;
}

.dialogInspector .fields {
  padding-bottom: 0;
}

/* The preview stays in view while a long form scrolls, where there is room for both. */
@media (min-height: 640px) {
  .stage {
    position: sticky;
    z-index: 1;
    top: 0;
  }

  .dialogInspector .stage {
    top: calc(-1 * var(--space-lg));
  }
}

@media (max-width: 800px) {
  .workspace {
    display: block;
  }

  .listCard {
    position: static;
  }

  .stage {
    padding-block: var(--space-md);
  }

  .empty {
    padding-block: var(--space-xl) var(--space-md);
  }

  .saveBar {
    padding-left: 14px;
    font-size: 13px;
  }
}
