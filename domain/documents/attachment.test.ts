import { detectFileType } from './attachment';

describe('detectFileType', () => {
  it.each([
    ['JPEG', '\xFF\xD8\xFF\xE1', 'image'],
    ['PNG', '\x89PNG\r\n\x1A\n', 'image'],
    ['GIF', 'GIF89a', 'image'],
    ['WebP with a line feed in its size field', 'RIFF\n\x01\x00\x00WEBPVP8 ', 'image'],
    ['HEIC', '\x00\x00\x00\x18ftypheic', 'image'],
    ['AVIF', '\x00\x00\x00\x1Cftypavif', 'image'],
    ['PDF', '%PDF-1.7\n', 'pdf'],
    ['PDF after a byte order mark', '\xEF\xBB\xBF%PDF-1.4', 'pdf'],
    ['PDF after a header line', 'Content-Type: application/pdf\r\n\r\n%PDF-1.4', 'pdf'],
    ['MP4 video', '\x00\x00\x00\x18ftypmp42', null],
    ['WAV audio', 'RIFF\x00\x01\x00\x00WAVEfmt ', null],
    ['ZIP that stores a PDF', 'PK\x03\x04policy.pdf%PDF-1.4', null],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg">', null],
    ['empty file', '', null],
  ])('identifies the signature of: %s', (_format, header, expectedType) => {
    expect(detectFileType(Buffer.from(header, 'latin1'))).toBe(expectedType);
  });
});
