/* Percentages of the width keep the layout proportional at every zoom. */
body {
  margin: 0;
  display: flow-root;
}

section {
  margin: 2%;
  overflow: hidden;
  background: white;
  box-shadow: 0 1px 3px rgb(0 0 0 / 25%);
}

canvas {
  display: block;
  width: 100%;
}
