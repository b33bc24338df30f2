import { encodeBlockJpeg, type Rgb } from './encodeBlockJpeg';

const PAPER_WIDTH = 76;
const PAPER_HEIGHT = 104;
const DESK_MARGIN = 12;
const COLUMN_COUNT = PAPER_WIDTH + 2 * DESK_MARGIN;
const ROW_COUNT = PAPER_HEIGHT + 2 * DESK_MARGIN;
const DESK_COLOR: Rgb = [148, 163, 184];
const SHADOW_COLOR: Rgb = [118, 133, 156];
const INK_COLOR: Rgb = [71, 85, 105];
const LABEL_COLOR: Rgb = [176, 188, 192];

const FORM_STYLES = {
  registrationFront: { paperColor: [226, 240, 224], headerColor: [30, 64, 150], fieldCount: 10 },
  registrationBack: { paperColor: [226, 240, 224], headerColor: [96, 140, 110], fieldCount: 7 },
  licenceFront: { paperColor: [248, 222, 228], headerColor: [30, 64, 150], fieldCount: 8 },
  licenceBack: { paperColor: [248, 222, 228], headerColor: [170, 110, 130], fieldCount: 12 },
  inspection: { paperColor: [250, 249, 244], headerColor: [190, 48, 56], fieldCount: 14 },
} satisfies Record<string, { paperColor: Rgb; headerColor: Rgb; fieldCount: number }>;

/** Draws a paper form on a desk, with a header, two columns of fields and a barcode, as a JPEG. */
export function createFormPhoto(styleName: keyof typeof FORM_STYLES): Uint8Array {
  const { paperColor, headerColor, fieldCount } = FORM_STYLES[styleName];
  const colors = new Array<Rgb>(COLUMN_COUNT * ROW_COUNT).fill(DESK_COLOR);

  /** Coordinates are in JPEG blocks from the paper's top left corner. */
  function fillRectangle(color: Rgb, x: number, y: number, width: number, height: number): void {
    for (let row = y; row < y + height; row += 1) {
      const startIndex = (row + DESK_MARGIN) * COLUMN_COUNT + DESK_MARGIN + x;
      colors.fill(color, startIndex, startIndex + width);
    }
  }

  fillRectangle(SHADOW_COLOR, 1, 1, PAPER_WIDTH, PAPER_HEIGHT);
  fillRectangle(paperColor, 0, 0, PAPER_WIDTH, PAPER_HEIGHT);
  fillRectangle(headerColor, 6, 7, 14, 10);
  fillRectangle(headerColor, 24, 8, 42, 3);
  fillRectangle(LABEL_COLOR, 24, 14, 30, 2);
  fillRectangle(headerColor, 6, 21, 64, 1);
  for (let index = 0; index < fieldCount; index += 1) {
    const x = index % 2 === 0 ? 6 : 40;
    const y = 27 + Math.floor(index / 2) * 8;
    fillRectangle(LABEL_COLOR, x, y, 8 + ((index * 5) % 9), 1);
    fillRectangle(INK_COLOR, x, y + 2, 14 + ((index * 7) % 16), 2);
  }
  for (let x = 6; x < 42; x += 3) fillRectangle(INK_COLOR, x, 88, x % 7 < 3 ? 2 : 1, 9);
  return encodeBlockJpeg(colors, COLUMN_COUNT);
}
