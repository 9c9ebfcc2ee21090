.thumbnail {
  position: relative;
  display: grid;
  place-items: center;
  width: 100%;
  aspect-ratio: 16 / 9;
  overflow: hidden;
}

.thumbnail > img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.screen {
  background: black;
}

.library {
  background: repeating-conic-gradient(
      var(--color-background) 0 25%,
      var(--color-surface-muted) 0 50%
    )
    0 0 / 16px 16px;
}

.placeholder {
  background:
    radial-gradient(60% 110% at 12% 20%, var(--color-accent) 99%, transparent 100%),
    var(--color-accent-pressed);
  color: var(--color-oval);
}

.placeholder > svg {
  width: auto;
  height: 30%;
  stroke-width: 1.25;
}
