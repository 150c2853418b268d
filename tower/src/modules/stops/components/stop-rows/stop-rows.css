.stop-rows {
  flex: 1;
  min-height: 0;
  overflow: auto;
  outline: none;
  font-size: 13px;
}

.stop-rows-head,
.stop-row {
  display: grid;
  align-items: center;
  column-gap: 10px;
  padding: 0 12px;
  border-bottom: 1px solid var(--mantine-color-gray-1);
}

.stop-rows-head {
  position: sticky;
  top: 0;
  z-index: 1;
  border-color: var(--mantine-color-gray-3);
  background: var(--mantine-color-gray-0);
  color: var(--mantine-color-dimmed);
  font-size: 12px;
  font-weight: 700;
}

.stop-rows-head button {
  display: inline-flex;
  align-items: center;
  gap: 2px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
  outline-offset: -1px;
}

.stop-rows-head > *,
.stop-row > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.stop-rows [data-numeric] {
  padding-right: 6px;
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.stop-rows input[type='checkbox'] {
  display: block;
  width: 16px;
  height: 16px;
  margin: 2px;
  accent-color: var(--mantine-color-action-6);
  cursor: pointer;
}

.stop-row {
  position: absolute;
  inset-inline: 0;
  user-select: none;
}

.stop-row[draggable='true'] {
  cursor: grab;
}

.stop-row:hover {
  background: var(--mantine-color-gray-0);
}

.stop-row[aria-selected='true'] {
  background: var(--mantine-color-action-0);
}

.stop-row[aria-current='true'] {
  background: var(--mantine-color-gray-1);
  box-shadow: inset 3px 0 var(--mantine-color-action-6);
}

.stop-rows:focus-visible .stop-row[data-active] {
  outline: 2px solid var(--mantine-color-action-6);
  outline-offset: -2px;
}

.stop-row[data-drop='upper'] {
  box-shadow: inset 0 2px var(--mantine-color-action-6);
}

.stop-row[data-drop='lower'] {
  box-shadow: inset 0 -2px var(--mantine-color-action-6);
}

.stop-drag-badge {
  padding: 6px 12px 6px 20px;
  border-radius: 10px;
  background: var(--mantine-color-action-6);
  color: var(--mantine-color-white);
  font-size: 13px;
  font-weight: 700;
}
