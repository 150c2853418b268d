.skip-link {
  position: fixed;
  z-index: 150;
  top: 10px;
  left: 10px;
}

.skip-link:not(:focus) {
  clip-path: inset(50%);
}

main:focus {
  outline: none;
}

/* Out of sight, the side bar is out of the keyboard's way too. */
@media (width < 62em) {
  .side-bar:not([data-open]) {
    visibility: hidden;
  }
}

/* On a phone, a page's filters fill their lines. */
@media (width < 36em) {
  main .mantine-Group-root > .mantine-InputWrapper-root {
    flex-grow: 1;
  }
}
