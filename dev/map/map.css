.map-view {
  position: relative;
  flex: 1;
  min-height: 0;
}

.map-view > .maplibregl-map {
  position: absolute;
  inset: 0;
  isolation: isolate;
}

.map-view canvas {
  outline: none;
}

.map-marker {
  pointer-events: none;
}

.map-marker > div {
  display: flex;
}

.map-marker > .pressable {
  pointer-events: auto;
  cursor: pointer;
}
