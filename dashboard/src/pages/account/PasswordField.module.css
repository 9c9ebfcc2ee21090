.control {
  position: relative;
}

.control > input {
  padding-right: var(--control-height);
}

.control > button {
  position: absolute;
  top: 0;
  right: 0;
  background-clip: padding-box;
}

.control > button:hover:not(:disabled) {
  background: none;
}
