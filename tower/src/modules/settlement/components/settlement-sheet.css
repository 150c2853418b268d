article.settlement-sheet {
  width: 100%;
  max-width: 210mm;
  margin-inline: auto;
  padding: 12mm;
}

.settlement-sheet tr > :first-child {
  width: 110px;
}

.settlement-sheet tr > :last-child {
  text-align: right;
  white-space: nowrap;
}

@media screen and (width < 40em) {
  article.settlement-sheet {
    padding: 16px;
  }

  .settlement-facts {
    grid-template-columns: 1fr 1fr;
  }

  .settlement-ending {
    grid-template-columns: 1fr;
    row-gap: 40px;
  }

  /* An entry's details go beneath each other, beside its amount. */
  .settlement-sheet tr {
    display: grid;
    grid-template-columns: 1fr auto;
    padding-block: 6px;
  }

  .settlement-sheet tr > * {
    grid-column: 1;
    padding: 0;
  }

  .settlement-sheet tr > :nth-child(2) {
    grid-row: 1;
    font-weight: 600;
  }

  .settlement-sheet tr > :last-child {
    grid-area: 1 / 2;
    font-weight: 600;
  }

  .settlement-sheet th:not(:nth-child(2), :last-child) {
    display: none;
  }
}

@page {
  margin: 15mm;
}

@media print {
  /* Only the sheets are printed, freed from the layout that holds them. */
  body:has(.settlement-sheet)
    :not(.settlement-sheet, .settlement-sheet *, :has(.settlement-sheet)) {
    display: none !important;
  }

  body :has(.settlement-sheet) {
    display: contents;
  }

  article.settlement-sheet {
    display: block;
    max-width: none;
    padding: 0;
    border: 0;
    border-radius: 0;
    overflow: visible;
  }

  .settlement-sheet ~ .settlement-sheet {
    break-before: page;
  }
}
