/* On a phone the buttons would push the menu and the cross off the card. */
@media (width < 36em) {
  .stop-card-head:has(.stop-card-buttons > *) {
    flex-wrap: wrap;

    .stop-card-buttons {
      order: 1;
      width: 100%;
    }
  }
}
