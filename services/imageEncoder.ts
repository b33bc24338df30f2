export interface ImageEncoder {
  /**
   * Writes the image at `sourcePath` to `targetPath` as a JPEG without metadata, scaled down when
   * its short side exceeds `maxShortSidePx`. Rejects when the source cannot be decoded.
   */
  encodeJpeg: (sourcePath: string, targetPath: string, maxShortSidePx?: number) => Promise<void>;
}
