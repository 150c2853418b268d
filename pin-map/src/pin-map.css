.pin-map.leaflet-container {
  --map-shadow: 0 1px 4px rgb(15 23 42 / 35%);
  /* Leaflet's panes would otherwise rise above dialogs and menus. */
  isolation: isolate;
  background: var(--map-land);
  font-family: inherit;
}

.map-tile {
  overflow: hidden;
  background: var(--map-land);
}

.map-tile img {
  position: absolute;
}

.map-faded {
  opacity: 0.2;
}

.map-pin {
  position: absolute;
  box-sizing: border-box;
  margin: var(--pin-y) var(--pin-x);
  padding: 0 4px;
  border: 2px solid var(--map-card);
  border-radius: 999px;
  background: var(--pin-colour);
  box-shadow: var(--map-shadow);
  color: var(--map-card);
  font-family: inherit;
  font-size: 14px;
  font-weight: 700;
  line-height: 1;
  white-space: nowrap;
  cursor: inherit;
  transform: translate(-50%, -50%);
}

.map-pin:active {
  filter: brightness(0.8);
}

.map-pin:focus-visible {
  outline: 3px solid var(--map-focus);
}

.map-pin-stop {
  min-width: var(--map-pin-size);
  height: var(--map-pin-size);
}

/* A flag above its point, so that the stop where it stands still shows. */
.map-pin-vehicle {
  min-width: 26px;
  height: 26px;
  margin-left: calc(var(--pin-x) * 2.4);
  padding: 0 7px;
  border-radius: 8px;
  font-size: 12px;
  transform: translate(-50%, calc(-100% - 7px));
}

.map-pin-vehicle::after {
  content: '';
  position: absolute;
  top: 100%;
  left: calc(50% - 6px);
  width: 12px;
  height: 9px;
  background-color: inherit;
  clip-path: polygon(0 0, 100% 0, 50% 100%);
}

.map-pin-group {
  width: 48px;
  height: 48px;
  padding: 0;
  background: radial-gradient(var(--map-card) 16.5px, transparent 17.5px), var(--pin-colour);
  color: var(--map-text);
  font-size: 13px;
}

/* Its ring is wider than a stop's pin, which may lie on top of it. */
.map-pin-position {
  width: 20px;
  height: 20px;
  border-width: 3px;
  box-shadow:
    var(--map-shadow),
    0 0 0 16px rgb(15 23 42 / 14%);
  outline: 2px solid rgb(15 23 42 / 70%);
  outline-offset: 15px;
}

.pin-map.leaflet-container .leaflet-control-attribution {
  padding: 1px 8px;
  border-top-left-radius: 8px;
  background: var(--map-card);
  color: var(--map-text);
  font-size: 12px;
}

.pin-map.leaflet-container .leaflet-bar {
  overflow: hidden;
  border: 0;
  border-radius: 10px;
  box-shadow: var(--map-shadow);
}

.pin-map.leaflet-container .leaflet-bar a {
  width: var(--map-button-size, 32px);
  height: var(--map-button-size, 32px);
  color: var(--map-text);
  font-family: inherit;
  font-weight: 400;
  line-height: var(--map-button-size, 32px);
  outline-offset: -3px;
}

.map-pin-planned {
  min-width: 24px;
  padding: 0 2px;
  font-size: 12px;
  line-height: 20px;
  text-align: center;
}

.map-pin-planned[data-approximate] {
  border: 2px dashed var(--pin-colour);
  background: var(--map-card);
  color: var(--pin-colour);
}

.map-pin-planned[data-selected] {
  outline: 3px solid var(--map-text);
}

.map-pin-depot {
  --pin-colour: var(--map-text);
  line-height: 22px;
}

.pin-map.map-drawing,
.pin-map.map-drawing .leaflet-interactive {
  cursor: crosshair;
  touch-action: none;
  user-select: none;
}

/* Colour is kept for the trips. */
.map-planning .leaflet-tile-pane {
  filter: saturate(0.45);
  opacity: 0.6;
}
