export type Rgb = [red: number, green: number, blue: number];

const BLOCK_SIZE_PX = 8;
const COMPONENT_IDS = [1, 2, 3];
const DC_CATEGORIES = [0, 1, 2, 3, 4, 5, 6, 7, 8];
const DC_CODE_BIT_COUNT = 4;
const END_OF_BLOCK_CODE = '0';

const MARKERS = {
  startOfImage: 0xd8,
  quantizationTable: 0xdb,
  startOfFrame: 0xc0,
  huffmanTable: 0xc4,
  startOfScan: 0xda,
  endOfImage: 0xd9,
};

function encodeUint16(value: number): number[] {
  return [value >> 8, value & 0xff];
}

function createSegment(marker: number, payload: number[]): number[] {
  return [0xff, marker, ...encodeUint16(payload.length + 2), ...payload];
}

/** Every symbol gets a code of `bitCount` bits, equal to its index. */
function createHuffmanTable(tableId: number, bitCount: number, symbols: number[]): number[] {
  const codeCounts = new Array<number>(16).fill(0);
  codeCounts[bitCount - 1] = symbols.length;
  return createSegment(MARKERS.huffmanTable, [tableId, ...codeCounts, ...symbols]);
}

function createHeader(widthPx: number, heightPx: number): number[] {
  const size = [...encodeUint16(heightPx), ...encodeUint16(widthPx)];
  const frameComponents = COMPONENT_IDS.flatMap((id) => [id, 0x11, 0]);
  const scanComponents = COMPONENT_IDS.flatMap((id) => [id, 0]);
  return [
    [0xff, MARKERS.startOfImage],
    // With a quantizer of 8, a block's DC coefficient equals its sample value.
    createSegment(MARKERS.quantizationTable, [0, ...new Array<number>(64).fill(8)]),
    createSegment(MARKERS.startOfFrame, [8, ...size, COMPONENT_IDS.length, ...frameComponents]),
    createHuffmanTable(0x00, DC_CODE_BIT_COUNT, DC_CATEGORIES),
    createHuffmanTable(0x10, END_OF_BLOCK_CODE.length, [0]),
    createSegment(MARKERS.startOfScan, [COMPONENT_IDS.length, ...scanComponents, 0, 63, 0]),
  ].flat();
}

/** Returns Y, Cb and Cr, each centred on 0. */
function convertToSamples([red, green, blue]: Rgb): number[] {
  const luma = 0.299 * red + 0.587 * green + 0.114 * blue;
  return [luma - 128, (blue - luma) / 1.772, (red - luma) / 1.402].map(Math.trunc);
}

/** Returns the bits of a flat block whose sample differs by `difference` from the previous one. */
function encodeBlock(difference: number): string {
  const category = 32 - Math.clz32(Math.abs(difference));
  const value = difference < 0 ? difference + 2 ** category - 1 : difference;
  const valueBits = category === 0 ? '' : value.toString(2).padStart(category, '0');
  return category.toString(2).padStart(DC_CODE_BIT_COUNT, '0') + valueBits + END_OF_BLOCK_CODE;
}

/**
 * Encodes a baseline JPEG in which each colour fills one 8 × 8 block, row by row. Flat blocks need
 * no DCT, and the code needs no canvas or Buffer, so it runs in Node, a browser and Hermes.
 */
export function encodeBlockJpeg(colors: Rgb[], columnCount: number): Uint8Array {
  let bits = '';
  let previousSamples = [0, 0, 0];
  for (const samples of colors.map(convertToSamples)) {
    for (const [index, sample] of samples.entries())
      bits += encodeBlock(sample - (previousSamples[index] ?? 0));
    previousSamples = samples;
  }
  const scanBytes = (bits.match(/.{1,8}/g) ?? [])
    .map((byteBits) => parseInt(byteBits.padEnd(8, '1'), 2))
    .flatMap((byte) => (byte === 0xff ? [byte, 0] : [byte]));
  const rowCount = colors.length / columnCount;
  const header = createHeader(columnCount * BLOCK_SIZE_PX, rowCount * BLOCK_SIZE_PX);
  return Uint8Array.from([...header, ...scanBytes, 0xff, MARKERS.endOfImage]);
}
