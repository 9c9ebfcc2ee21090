.template,
.website,
.blank {
  position: relative;
  width: 100%;
  aspect-ratio: 16 / 9;
  overflow: hidden;
  container-type: size;
}

/* The TV does not inherit the dashboard's text styles. */
.template {
  line-height: normal;
  text-align: left;
}

.templateImage {
  display: block;
  width: 100%;
  height: 100%;
}

.blank {
  display: grid;
  place-items: center;
  background:
    radial-gradient(60% 110% at 12% 20%, var(--color-oval) 99%, transparent 100%),
    var(--color-background-warm);
  color: var(--color-text-secondary);
}

.blank > svg {
  width: auto;
  height: 22cqh;
  stroke-width: 1.25;
}

.website {
  background: var(--color-info-surface);
}

.browser {
  position: absolute;
  inset: 13cqh 11cqw 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  overflow: hidden;
  border-radius: 2.4cqw 2.4cqw 0 0;
  background: var(--color-surface);
  box-shadow: 0 1cqw 5cqw rgb(31 78 140 / 16%);
  color: var(--color-info);
}

.browserBar {
  display: flex;
  gap: 1cqw;
  align-self: stretch;
  padding: 2cqw 2.4cqw;
  border-bottom: 1px solid var(--color-info-surface);
}

.browserBar > i {
  width: 1.5cqw;
  aspect-ratio: 1;
  border-radius: 50%;
  background: var(--color-border-control);
}

.browser > svg {
  width: auto;
  height: 24cqh;
  margin-top: 16cqh;
  stroke-width: 1.25;
}

.browser > span {
  max-width: 90%;
  margin-top: 4cqh;
  overflow: hidden;
  color: var(--color-text);
  font: 500 5cqw/1.3 var(--font-headline);
  text-overflow: ellipsis;
  white-space: nowrap;
}

.screen {
  width: 100%;
  overflow: hidden;
  border: 6px solid var(--color-text);
  border-radius: var(--radius-control);
  background: black;
  box-shadow: 0 10px 24px rgb(37 35 31 / 18%);
}

.playback {
  width: min(100%, max(280px, (100dvh - 240px) * 16 / 9));
  margin-inline: auto;
}

.timeline {
  height: 4px;
  margin-top: var(--space-md);
  overflow: hidden;
  border-radius: var(--radius-pill);
  background: var(--color-border);
}

.timeline > span {
  display: block;
  height: 100%;
  background: var(--color-accent);
  transform-origin: left;
  animation: elapse linear;
}

@keyframes elapse {
  from {
    scale: 0 1;
  }
}

.controls {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
}

.controls > p {
  display: grid;
  flex: 1;
  min-width: 0;
}

.controls strong {
  overflow: hidden;
  text-align: left;
  text-overflow: ellipsis;
  white-space: nowrap;
}
