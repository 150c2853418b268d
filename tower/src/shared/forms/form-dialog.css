.dialog-footer {
  z-index: 2;
  border-top: 1px solid var(--mantine-color-gray-3);
}

/* A field that takes the focus scrolls clear of the title and the buttons. */
[role='dialog']:has(.dialog-footer) {
  scroll-padding-block: 100px 150px;
}

/* On a phone, fields that share a line each get their own. */
@media (width < 36em) {
  [role='dialog'] .mantine-Group-root[data-grow] > * {
    flex-basis: 100%;
    max-width: none;
  }
}

/* Here the footer stacks its field over its buttons, and a field's hint and error still show above it. */
@media (width < 48em) {
  [role='dialog']:has(.dialog-footer input) {
    scroll-padding-bottom: 220px;
  }
}
