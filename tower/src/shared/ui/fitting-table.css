/* `!important` overrules the widths and alignments that columns set inline. */
.fitting-table {
  position: relative;
  overflow-x: auto;
  overflow-anchor: none;
  container-type: inline-size;
}

/* Widths that suit a desk would leave a small window's longest column a sliver. */
@media (width < 75em) {
  .fitting-table[data-layout='roomy'] table {
    min-width: 900px !important;
  }
}

.fitting-table[data-layout='tight'] table:not([data-fixed]) th {
  width: auto !important;
}

.fitting-table[data-layout='tight'] :is(th, td) {
  padding-inline: 6px;
  white-space: normal;

  &:first-child {
    padding-left: 16px;
  }

  &:last-child {
    padding-right: 16px;
  }
}

.fitting-table[data-layout='cards'] {
  :is(table, thead, tbody, tfoot) {
    display: block;
    min-width: 0 !important;
  }

  tr {
    position: relative;
    display: flex;
    flex-wrap: wrap;
    height: auto !important;
    padding: 8px;
  }

  :is(th, td) {
    width: auto !important;
    max-width: 100%;
    padding: 4px 8px;
    text-align: left !important;
    white-space: normal;
  }

  /* Of the headings, only those that sort or select remain. */
  thead :is(tr, th):not(:has(button, input)),
  td[data-blank] {
    display: none;
  }

  td {
    flex: 0 0 50%;

    @container (width >= 560px) {
      flex-basis: 25%;
    }
  }

  td::before {
    content: attr(data-label);
    display: block;
    color: var(--mantine-color-dimmed);
    font-size: 12px;
    font-weight: 400;
  }

  /* A row's buttons. */
  td[data-label='']:last-child {
    flex-basis: auto;
    align-self: end;
    margin-left: auto;
  }

  /* The box that ticks a row. */
  td[data-label='']:first-child:has(input) {
    position: absolute;
    top: 8px;
    right: 6px;
  }

  td[data-label='']:first-child:has(input) + td {
    flex-basis: 100%;
    padding-right: 40px;
  }
}
