/* The count beside it brings the gap, and item names need the room. */
.fitting-table:not([data-layout='cards']) .goods-row > td:nth-child(2) {
  padding-right: 0;
}

/* In a card, each item stays on one line with its two counts. */
.fitting-table[data-layout='cards'] .goods-row > td {
  flex-basis: 100%;

  &:nth-child(2) {
    flex: 1 1 120px;
    min-width: 0;
  }

  &:is(:nth-child(3), :nth-child(4)) {
    flex-basis: auto;
    text-align: right !important;
  }
}
