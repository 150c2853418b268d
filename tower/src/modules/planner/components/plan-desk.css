/* The page fills the window below the header, and only its lists scroll. */
.plan-page > * {
  height: calc(100dvh - 96px);
  min-height: 560px;
  gap: 10px;
}

.plan-desk {
  display: grid;
  flex: 1;
  gap: 10px;
  min-height: 0;
  grid-template: 'map vehicles' minmax(0, 1fr) 'list vehicles' minmax(0, 1fr) / minmax(0, 1fr) 310px;
}

.plan-panel {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  min-height: 0;
  border: 1px solid var(--mantine-color-gray-3);
  border-radius: 14px;
  background: var(--mantine-color-white);
}

.plan-target {
  position: relative;
  flex: none;
  padding: 8px 12px;
  border-bottom: 1px solid var(--mantine-color-gray-3);
}

.plan-target:hover {
  background: var(--mantine-color-gray-0);
}

.plan-target[data-opened] {
  background: var(--mantine-color-action-0);
  box-shadow: inset 3px 0 var(--mantine-color-action-6);
}

.plan-target[data-drop] {
  background: var(--mantine-color-action-0);
  outline: 2px dashed var(--mantine-color-action-6);
  outline-offset: -4px;
}

/* Its name is the button, stretched over the whole card. */
.plan-target-name::after {
  content: '';
  position: absolute;
  z-index: 1;
  inset: 0;
}

.plan-target [aria-pressed] {
  z-index: 2;
}

@media (min-width: 1700px) {
  .plan-desk {
    grid-template: 'list map vehicles' minmax(0, 1fr) / minmax(0, 1.4fr) minmax(0, 1fr) 310px;
  }
}

/* With nothing to list, the map takes the room. */
@media (min-width: 1101px) {
  .plan-desk:has([data-brief]) {
    grid-template: 'map vehicles' minmax(0, 1fr) 'list vehicles' auto / minmax(0, 1fr) 310px;
  }
}

@media (max-width: 1100px) {
  .plan-page > * {
    height: auto;
  }

  .plan-desk {
    grid-template: 'map' 300px 'vehicles' 280px 'list' 440px / minmax(0, 1fr);
  }

  .plan-desk .stop-rows > * {
    min-width: 680px;
  }
}
