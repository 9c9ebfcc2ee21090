.codeRow {
  display: flex;
  gap: var(--space-xs);
}

.codeRow > input {
  min-height: 52px;
  font-size: 22px;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.16em;
  text-transform: uppercase;
}

.scanner > div {
  position: relative;
  aspect-ratio: 4 / 3;
  overflow: hidden;
  border-radius: var(--radius-card);
  background: var(--color-text);
}

.scanner video {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

/* Outlines the region that qr-scanner decodes: a centred square, 2/3 of the shorter side. */
.scanner > div::after {
  content: '';
  position: absolute;
  inset: 16.7% 25%;
  border: 2px solid var(--color-surface);
  border-radius: var(--radius-card);
  box-shadow: 0 0 0 100vmax rgb(0 0 0 / 35%);
}

.scanner > figcaption {
  margin-top: var(--space-xs);
  color: var(--color-text-secondary);
  font-size: 13px;
  text-align: center;
}
