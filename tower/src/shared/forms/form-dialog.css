.dialog-footer {
  z-index: 2;
  border-top: 1px solid var(--mantine-color-gray-3);
}

/* A field that takes the focus scrolls clear of the title and the buttons. */
[role='dialog']:has(.dialog-footer) {
  scroll-padding-block: 100px 150px;
}
