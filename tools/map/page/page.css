body {
  margin: 0;
  font-family: -apple-system, Roboto, system-ui, sans-serif;
}

#map {
  --map-button-size: 48px;
  position: fixed;
  width: 100%;
  height: 100%;
}
