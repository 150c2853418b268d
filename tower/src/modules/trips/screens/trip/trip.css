.trip-page > * {
  gap: 10px;
}

.trip-page > * > * {
  flex: none;
}

.trip-desk {
  display: grid;
  gap: 10px;
  grid-template: 80dvh auto / minmax(0, 1fr);
}

.trip-tabs,
.trip-tab,
.trip-side,
.trip-cards {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

.trip-side,
.trip-cards {
  gap: 10px;
}

.trip-side > :first-child,
.trip-cards > *,
.trip-timeline > * {
  flex: none;
}

.trip-cards,
.trip-timeline,
.trip-open-stop {
  overflow-y: auto;
}

.trip-tools {
  display: flex;
  flex-wrap: wrap;
  column-gap: 10px;
  padding-inline: 12px;
  border-bottom: 1px solid var(--mantine-color-gray-3);
}

.trip-tools [role='tablist'] {
  min-height: 44px;
  margin-left: -12px;
}

.trip-tools [role='tablist']::before {
  content: none;
}

/* An open stop leaves the list its headings and four rows. */
.trip-tab:has(.trip-open-stop) .stop-rows {
  flex: none;
  max-height: max(160px, 25%);
}

.trip-open-stop {
  flex: 1;
  border-top: 2px solid var(--mantine-color-gray-3);
}

.trip-open-stop > .mantine-Card-root,
.trip-timeline .mantine-Card-root {
  border: 0;
  box-shadow: none;
}

/* On a phone the menu stands beside the title, and the buttons fill their lines. */
@media (width < 36em) {
  .trip-page .page-head {
    position: relative;
    row-gap: 10px;

    > :first-child {
      align-content: center;
      min-height: 36px;
      padding-right: 46px;
    }
  }

  .trip-page .page-actions {
    width: 100%;

    > .mantine-Button-root {
      flex-grow: 1;
      padding-inline: 10px;
    }

    > .mantine-ActionIcon-root {
      position: absolute;
      top: 0;
      right: 0;
    }
  }
}

/* On a desk the page fills the window below the header, and only its lists scroll. */
@media (width >= 78em) {
  .trip-page > * {
    min-height: calc(100dvh - 96px);
  }

  .trip-page .trip-desk {
    flex: 1 0 420px;
    grid-template: minmax(0, 1fr) / minmax(0, 1fr) max(320px, 28%);
    contain: size;
  }

  /* The stop's name and its cross stay in view while the rest scrolls. */
  .trip-open-stop {
    scroll-padding-top: 100px;
  }

  .trip-open-stop > .mantine-Card-root {
    overflow: visible;
  }

  .trip-open-stop .stop-card-head {
    position: sticky;
    top: 0;
    z-index: 2;
    margin: -8px -16px 0;
    padding: 8px 16px 0;
    background: var(--mantine-color-white);
  }
}
