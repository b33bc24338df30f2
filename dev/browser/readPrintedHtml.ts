const DOCTYPE = '<!doctype html>';

/** Resolves to the HTML that the fake printer wrote at the blob `uri`, or to null for another file. */
export async function readPrintedHtml(uri: string): Promise<string | null> {
  const blob = await (await fetch(uri)).blob();
  const header = await blob.slice(0, DOCTYPE.length).text();
  return header === DOCTYPE ? blob.text() : null;
}
