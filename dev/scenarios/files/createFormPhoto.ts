import { encodeBlockJpeg, type Rgb } from './encodeBlockJpeg';

const COLUMN_COUNT = 84;
const ROW_COUNT = 112;
const DESK_COLOR: Rgb = [142, 120, 98];
const SHADOW_COLOR: Rgb = [112, 93, 76];
const INK_COLOR: Rgb = [71, 85, 105];
const LABEL_COLOR: Rgb = [176, 188, 192];

const FORM_STYLES = {
  registrationFront: { paperColor: [226, 240, 224], headerColor: [30, 64, 150], fieldCount: 10 },
  registrationBack: { paperColor: [226, 240, 224], headerColor: [96, 140, 110], fieldCount: 7 },
  inspection: { paperColor: [250, 249, 244], headerColor: [190, 48, 56], fieldCount: 14 },
} satisfies Record<string, { paperColor: Rgb; headerColor: Rgb; fieldCount: number }>;

/** Draws a paper form on a desk, with a header, two columns of fields and a barcode, as a JPEG. */
export function createFormPhoto(styleName: keyof typeof FORM_STYLES): Uint8Array {
  const { paperColor, headerColor, fieldCount } = FORM_STYLES[styleName];
  const colors = new Array<Rgb>(COLUMN_COUNT * ROW_COUNT).fill(DESK_COLOR);

  function fillRectangle(color: Rgb, x: number, y: number, width: number, height: number): void {
    for (let row = y; row < y + height; row += 1)
      colors.fill(color, row * COLUMN_COUNT + x, row * COLUMN_COUNT + x + width);
  }

  fillRectangle(SHADOW_COLOR, 5, 5, 76, 104);
  fillRectangle(paperColor, 4, 4, 76, 104);
  fillRectangle(headerColor, 10, 11, 14, 10);
  fillRectangle(headerColor, 28, 12, 42, 3);
  fillRectangle(LABEL_COLOR, 28, 18, 30, 2);
  fillRectangle(headerColor, 10, 25, 64, 1);
  for (let index = 0; index < fieldCount; index += 1) {
    const x = index % 2 === 0 ? 10 : 44;
    const y = 31 + Math.floor(index / 2) * 8;
    fillRectangle(LABEL_COLOR, x, y, 8 + ((index * 5) % 9), 1);
    fillRectangle(INK_COLOR, x, y + 2, 14 + ((index * 7) % 16), 2);
  }
  for (let x = 10; x < 46; x += 3) fillRectangle(INK_COLOR, x, 92, x % 7 < 3 ? 2 : 1, 9);
  fillRectangle(headerColor, 62, 90, 12, 12);
  fillRectangle(paperColor, 63, 91, 10, 10);
  fillRectangle(headerColor, 65, 95, 6, 2);
  return encodeBlockJpeg(colors, COLUMN_COUNT);
}
