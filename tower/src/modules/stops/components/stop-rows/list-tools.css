.selection-bar [role='status'] > span {
  white-space: nowrap;
}

.selection-bar > .mantine-Button-root {
  flex: none;
  padding-inline: 8px;
}

/* Short of room, the weight goes under the count, so that ticking does not move the rows. */
@media (width >= 36em) {
  .selection-bar.mantine-Group-root {
    flex-wrap: nowrap;
  }
}
