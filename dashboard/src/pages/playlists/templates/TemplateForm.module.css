.options {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
  align-items: start;
  gap: var(--space-md) var(--space-sm);
}

/* Aligns the group's control with the field beside it. */
.options > fieldset > div {
  margin-top: 6px;
}

.segments {
  display: flex;
  height: var(--control-height);
  padding: 3px;
  border: 1px solid var(--color-border-control);
  border-radius: var(--radius-control);
}

.segments > label {
  position: relative;
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: var(--space-xxs);
  border-radius: 7px;
  color: var(--color-text-secondary);
  font-size: 13px;
  font-weight: 600;
}

.segments > label:has(:checked) {
  background: var(--color-accent);
  color: var(--color-on-accent);
}

.segments input {
  position: absolute;
  inset: -4px 0;
  width: 100%;
  margin: 0;
  border-radius: var(--radius-control);
  outline-offset: 0;
  appearance: none;
  cursor: pointer;
}

.clear {
  align-self: flex-end;
}

.rows {
  display: flex;
  flex-direction: column;
  gap: var(--space-xs);
  container-type: inline-size;
}

.rows > button {
  align-self: flex-start;
}

.rowButtons {
  display: flex;
}

.agendaRow,
.dishRow,
.sectionHeader {
  display: grid;
  align-items: center;
  gap: 6px;
}

.agendaRow {
  grid-template-columns: 100px 3fr 2fr auto;
}

.dishRow {
  grid-template-columns: 1fr 1fr auto;
}

.section {
  padding: var(--space-sm);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-surface-muted);
}

.sectionHeader {
  grid-template-columns: 1fr auto;
  margin-bottom: var(--space-sm);
  padding-bottom: var(--space-sm);
  border-bottom: 1px solid var(--color-border);
}

.sectionHeader > input {
  font-weight: 600;
}

@container (max-width: 440px) {
  .agendaRow {
    grid-template-columns: 108px 1fr auto;
    padding-bottom: var(--space-xs);
    border-bottom: 1px solid var(--color-border);
  }

  .agendaRow > :nth-child(2) {
    grid-column: span 2;
  }

  .agendaRow > :nth-child(3) {
    grid-column: span 2;
  }

  .dishRow {
    grid-template-columns: 1fr auto;
    margin-bottom: var(--space-xxs);
  }

  .dishRow > :first-child {
    grid-column: span 2;
  }
}
