.logo {
  display: inline-flex;
  align-items: center;
  gap: 9px;
  font: 500 22px/30px var(--font-headline);
}

.logo > svg {
  color: var(--color-accent);
}
