.report-opener {
  cursor: pointer;
  font: inherit;
}

button.report-opener:hover {
  background-color: var(--mantine-color-action-0);
}

.report-table :is(th, td) {
  padding: 6px 8px;
}

.report-table :is(th, td):first-child {
  padding-left: var(--mantine-spacing-md);
}

.report-table th button {
  text-align: inherit;
}

.report-table tbody tr:first-child {
  background-color: var(--mantine-color-gray-0);
}

button.report-cell {
  width: 100%;
  min-height: 24px;
  text-align: right;
  white-space: nowrap;
}

button.report-cell:hover > :first-child {
  text-decoration: underline;
}
