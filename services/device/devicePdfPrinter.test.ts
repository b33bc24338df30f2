import { printToFileAsync } from 'expo-print';
import { StorageFullError } from '../fileStore';
import { createDevicePdfPrinter } from './devicePdfPrinter';

jest.mock('expo-file-system', () => ({ Paths: { availableDiskSpace: 1_000_000_000 } }));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 })),
}));

const importFile = jest.fn();

function printLetterPage(): Promise<void> {
  const layout = { width: 612, height: 792, margin: 36 };
  return createDevicePdfPrinter({ importFile }).printToFile('<p>a</p>', layout, 'staging/a.pdf');
}

it('prints at the page size with margins and a fixed text size', async () => {
  await printLetterPage();
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>a</p>',
    width: 612,
    height: 792,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
    textZoom: 100,
  });
});

it('moves the PDF from the cache to targetPath', async () => {
  await printLetterPage();
  expect(importFile).toHaveBeenLastCalledWith('file:///cache/Print/1.pdf', 'staging/a.pdf');
});

it('rejects with StorageFullError when the disk is full', async () => {
  jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('write failed: ENOSPC'));
  await expect(printLetterPage()).rejects.toBeInstanceOf(StorageFullError);
});
