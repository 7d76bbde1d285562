.simulation-controls {
  position: absolute;
  top: 0;
  left: calc(100% + 36px);
  width: calc(var(--controls-width) - 36px);
  color: #1b2626;
  font:
    14px AtkinsonHyperlegibleNext_400Regular,
    sans-serif;
  accent-color: #46632f;
}

.simulation-controls header {
  display: flex;
  align-items: center;
  gap: 8px;
  margin: 8px 0 16px;
}

.simulation-controls h2 {
  flex: 1;
  margin: 0;
  font:
    24px AtkinsonHyperlegibleNext_800ExtraBold,
    sans-serif;
}

.simulation-controls .columns {
  columns: 2;
  column-gap: 12px;
}

.simulation-controls fieldset {
  min-width: 0;
  margin: 0 0 12px;
  padding: 14px 16px;
  border: 0;
  border-radius: 16px;
  background: #fcfaf4;
  break-inside: avoid;
}

.simulation-controls fieldset:disabled > :not(legend) {
  opacity: 0.5;
}

.simulation-controls legend {
  float: left;
  width: 100%;
  padding: 0 0 6px;
  color: #4a5856;
  font:
    12px AtkinsonHyperlegibleNext_700Bold,
    sans-serif;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.simulation-controls .field {
  display: flex;
  clear: both;
  align-items: center;
  justify-content: space-between;
  min-height: 34px;
}

.simulation-controls .actions {
  display: flex;
  gap: 8px;
  margin-top: 8px;
}

.simulation-controls button {
  padding: 9px 14px;
  border: 0;
  border-radius: 18px;
  background: #24393a;
  color: #fcfaf4;
  font: inherit;
  cursor: pointer;
}

.simulation-controls .actions button {
  flex: auto;
}

.simulation-controls :is(select, [type='number']) {
  padding: 4px 6px;
  border: 1px solid #d6cfbf;
  border-radius: 8px;
  background: #f3eee3;
  color: inherit;
  font: inherit;
}

.simulation-controls [type='number'] {
  width: 56px;
}

.simulation-controls [type='range'] {
  width: 180px;
}

.simulation-controls [type='checkbox'] {
  width: 18px;
  height: 18px;
  margin: 0;
}

.simulation-controls output {
  padding: 3px 12px;
  border-radius: 12px;
  background: #e9e3d4;
}

.simulation-controls output.active {
  animation: signal-highlight 2s ease-in;
}

@keyframes signal-highlight {
  from {
    background: #bf2a26;
    color: #fff;
  }
}
