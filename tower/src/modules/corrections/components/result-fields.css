/* The stub comes and goes with the outcome, and must not move the switch from under a thumb. */
@media (width < 36em) {
  .result-stub {
    order: 1;
  }
}
