/* A phone draws no focus outline. The frame around an input shows its focus. */
input:not([type='checkbox']),
textarea {
  outline: none;
}

/* Gesture Handler sets `touch-action: none` inline, which stops a touch on a chart from scrolling. */
[data-testid='chart-plot'] * {
  touch-action: pan-y !important;
}

/* React Native Web draws a small switch with a teal thumb. These rules give it an iPhone's shape. */
:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

:has(> input[role='switch']) > div:first-child {
  height: 100% !important;
  border-radius: 16px !important;
}

:has(> input[role='switch']) > div:nth-child(2) {
  left: 2px !important;
  width: 27px !important;
  height: 27px !important;
  margin: 0 !important;
  background-color: white !important;
}

:has(> input[role='switch']:checked) > div:nth-child(2) {
  left: 22px !important;
  background-color: var(--onPrimary) !important;
}

/* A browser would scroll the sheet's container to an input that gains focus while it slides in. */
[data-testid='sheet-panel'] > div {
  overflow: clip !important;
}

/*
 * A phone keeps the layout of a covered screen. React Navigation's web stack removes it, so that
 * FlashList would measure every row as 0 high and lose its scroll position.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Every native view is positioned. A static SVG would be painted under an absolute sibling. */
svg {
  position: relative;
}
