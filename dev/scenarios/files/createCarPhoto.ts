import { encodeBlockJpeg, type Rgb } from './encodeBlockJpeg';

const COLUMN_COUNT = 160;
const ROW_COUNT = 90;

const SKY: Rgb = [168, 208, 240];
const PAINT: Rgb = [244, 186, 32];
const GLASS: Rgb = [44, 62, 90];
const TYRE: Rgb = [22, 24, 30];
const RIM: Rgb = [206, 212, 222];

/** A rounded rectangle, in JPEG blocks. */
type Shape = [color: Rgb, x: number, y: number, width: number, height: number, radius: number];

/** From back to front. */
const SHAPES: Shape[] = [
  [[255, 246, 214], 124, 8, 16, 16, 8],
  [[138, 176, 140], -60, 26, 180, 180, 90],
  [[104, 152, 104], 30, 36, 220, 220, 110],
  [[96, 102, 114], -5, 64, 170, 30, 0],
  [[64, 68, 80], 28, 76, 106, 5, 2.5],
  [PAINT, 36, 30, 70, 42, 19],
  [GLASS, 42, 34, 58, 30, 15],
  [PAINT, 68, 32, 4, 20, 0],
  [PAINT, 30, 48, 100, 24, 10],
  [[255, 250, 226], 121, 54, 7, 5, 2.5],
  [TYRE, 40, 60, 19, 19, 9.5],
  [TYRE, 99, 60, 19, 19, 9.5],
  [RIM, 44.5, 64.5, 10, 10, 5],
  [RIM, 103.5, 64.5, 10, 10, 5],
];

function containsBlock(
  [, x, y, width, height, radius]: Shape,
  column: number,
  row: number,
): boolean {
  const offsetX = Math.max(0, Math.abs(column + 0.5 - x - width / 2) - width / 2 + radius);
  const offsetY = Math.max(0, Math.abs(row + 0.5 - y - height / 2) - height / 2 + radius);
  return offsetX ** 2 + offsetY ** 2 <= radius ** 2;
}

/** Draws a yellow car on a country road, as a JPEG. */
export function createCarPhoto(): Uint8Array {
  const colors = new Array<Rgb>(COLUMN_COUNT * ROW_COUNT).fill(SKY);
  for (const shape of SHAPES) {
    const [color, x, y, width, height] = shape;
    const endColumn = Math.min(COLUMN_COUNT, x + width);
    const endRow = Math.min(ROW_COUNT, y + height);
    for (let row = Math.floor(y); row < endRow; row += 1) {
      for (let column = Math.max(0, Math.floor(x)); column < endColumn; column += 1) {
        if (containsBlock(shape, column, row)) colors[row * COLUMN_COUNT + column] = color;
      }
    }
  }
  return encodeBlockJpeg(colors, COLUMN_COUNT);
}
