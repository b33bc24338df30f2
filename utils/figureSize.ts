/** An upper estimate of the mean glyph width of Inter Black Italic, per point of font size. */
export const FIGURE_GLYPH_WIDTH_RATIO = 0.66;

const MIN_FIGURE_FONT_SIZE = 16;

/** Returns the largest font size, up to `maxFontSize`, at which `text` fits `availableWidth`. */
export function fitFigureFontSize(
  text: string,
  availableWidth: number,
  maxFontSize: number,
): number {
  const fittingFontSize = Math.floor(availableWidth / (text.length * FIGURE_GLYPH_WIDTH_RATIO));
  return Math.max(MIN_FIGURE_FONT_SIZE, Math.min(maxFontSize, fittingFontSize));
}
