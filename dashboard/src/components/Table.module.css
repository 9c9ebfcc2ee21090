.table {
  width: 100%;
  border-collapse: collapse;
}

.table th,
.table td {
  position: relative;
  padding: 0 var(--space-sm);
  text-align: left;
}

.table th {
  height: 38px;
  color: var(--color-text-secondary);
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}

.table th > button {
  display: inline-flex;
  align-items: center;
  gap: var(--space-xxs);
  min-height: 28px;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

.table th:not([aria-sort]) > button:not(:hover, :focus-visible) > svg {
  visibility: hidden;
}

.table tbody tr {
  border-top: 1px solid var(--color-border);
}

.table tbody td {
  height: 57px;
  padding-block: var(--space-xs);
}

.table tr > :where(:first-child) {
  padding-left: 20px;
}

.table tr > :where(:last-child) {
  padding-right: var(--space-md);
}

.table tr > .selection {
  width: 46px;
  padding: 0;
}

.selection > label {
  padding: 9px 14px;
}

.table .actions {
  text-align: right;
  white-space: nowrap;
}

.actions > div {
  flex-wrap: nowrap;
  justify-content: flex-end;
}

.table .chevron {
  width: 32px;
  padding-left: 0;
  color: var(--color-text-secondary);
  line-height: 0;
}

.line {
  overflow-wrap: anywhere;
}

.clickable {
  cursor: pointer;
}

.clickable:hover,
.table tbody tr:has(.selection :checked) {
  background: var(--color-surface-muted);
}

.titleCell {
  display: grid;
  line-height: 1.35;
  overflow-wrap: anywhere;
}

.titleCell > strong > a {
  color: inherit;
  text-decoration: none;
}

.titleCell > span {
  color: var(--color-text-secondary);
  font-size: 12px;
}

@media (max-width: 720px) {
  .table,
  .table tbody {
    display: block;
  }

  .table thead,
  .table .hidden,
  .table tbody td:empty {
    display: none;
  }

  .table tbody tr {
    position: relative;
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 6px var(--space-sm);
    padding: var(--space-sm) var(--space-md);
  }

  .table tbody tr:first-child {
    border-top: 0;
  }

  .table tbody tr:has(.selection) {
    padding-left: 46px;
  }

  .table tbody .clickable {
    padding-right: 36px;
  }

  .table tbody tr > td {
    min-width: 0;
    height: auto;
    padding: 0;
    font-size: 13px;
  }

  .table tbody tr > .titleColumn {
    flex-basis: 100%;
    font-size: 15px;
  }

  .table tbody tr > .selection {
    position: absolute;
    top: 0;
    left: 0;
  }

  .selection > label {
    padding-block: var(--space-sm);
  }

  .table tbody tr > .chevron {
    position: absolute;
    top: calc(50% - 8px);
    right: 0;
  }

  .table .actions {
    margin-left: auto;
  }

  .line {
    flex-basis: 100%;
  }

  .labelled::before {
    content: attr(data-label) ': ';
    color: var(--color-text-secondary);
  }
}
