/* A phone draws no focus outline. The frame around an input shows its focus. */
input:not([type='checkbox']),
textarea {
  outline: none;
}

/* Gesture Handler sets `touch-action: none` inline, which stops a touch on a chart from scrolling. */
[data-testid='chart-plot'] * {
  touch-action: pan-y !important;
}
