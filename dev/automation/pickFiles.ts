import type { PreviewDriver } from './PreviewDriver';

/** Presses the button named exactly `buttonName` and answers the file dialog that it opens. */
export async function pickFiles(
  { page }: PreviewDriver,
  buttonName: string,
  contentsByName: Record<string, Uint8Array>,
): Promise<void> {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  const files = Object.entries(contentsByName).map(([name, bytes]) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  }));
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles(files);
}
