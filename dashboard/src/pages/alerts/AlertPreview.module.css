.frame {
  container-type: inline-size;
  flex: none;
  overflow: hidden;
  border-radius: var(--radius-control);
}

/* --dp is one unit of the display's 960 x 540 dp layout. */
.screen {
  --dp: calc(100cqw / 960);

  display: flex;
  flex-direction: column;
  height: calc(540 * var(--dp));
}

.band {
  position: relative;
  display: flex;
  flex: none;
  align-items: center;
  gap: calc(16 * var(--dp));
  height: calc(120 * var(--dp));
  padding: calc(16 * var(--dp)) calc(48 * var(--dp)) 0;
  font-size: calc(22 * var(--dp));
  font-weight: 600;
}

.band > svg {
  width: calc(52 * var(--dp));
  height: calc(52 * var(--dp));
}

.band > strong {
  font-size: calc(38 * var(--dp));
  font-weight: 800;
  letter-spacing: var(--dp);
}

.striped::after {
  content: '';
  position: absolute;
  inset: auto 0 0;
  height: calc(12 * var(--dp));
  background: repeating-linear-gradient(
    -45deg,
    currentcolor 0 calc(10 * var(--dp)),
    transparent 0 calc(21 * var(--dp))
  );
}

.text {
  flex: 1;
  margin: calc(24 * var(--dp)) calc(48 * var(--dp)) 0;
  overflow: hidden;
  mask-image: linear-gradient(to top, transparent, black calc(24 * var(--dp)));
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.headline {
  margin-bottom: calc(12 * var(--dp));
  font-size: calc(54 * var(--dp));
  font-weight: 700;
  line-height: 1.2;
}

.compact {
  font-size: calc(37 * var(--dp));
}

.smallest {
  font-size: calc(30 * var(--dp));
}

.instruction {
  margin-bottom: calc(8 * var(--dp));
  font-size: calc(27 * var(--dp));
  font-weight: 500;
  line-height: 1.35;
}

.description {
  font-size: calc(21 * var(--dp));
}

.footer {
  display: flex;
  gap: calc(32 * var(--dp));
  margin: 0 calc(48 * var(--dp)) calc(27 * var(--dp));
  padding-top: calc(12 * var(--dp));
  border-top: 1px solid;
  font-weight: 600;
  white-space: nowrap;
}

.footer > div:nth-child(3) {
  min-width: 0;
}

.footer dt {
  font-size: calc(12 * var(--dp));
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

.footer dd {
  overflow: hidden;
  font-size: calc(21 * var(--dp));
  text-overflow: ellipsis;
}
