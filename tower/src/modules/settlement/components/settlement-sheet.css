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

@media screen and (width < 48em) {
  article.settlement-sheet {
    padding: 16px;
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
