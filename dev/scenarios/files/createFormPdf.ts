interface FormPdfOptions {
  /** Latin-1 text, like the keys and values of `fields`. */
  title: string;
  fields: Record<string, string>;
  /** Declares an encryption key that no password matches. */
  isLocked?: boolean;
}

const PASSWORD_HASH = `<${'ab'.repeat(32)}>`;
const ENCRYPTION_ENTRIES = `/ID [<01> <01>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${PASSWORD_HASH} /U ${PASSWORD_HASH} >>`;

function drawText(text: string, fontSize: number, y: number): string {
  return `BT /F1 ${fontSize} Tf 56 ${y} Td (${text.replace(/[\\()]/g, '\\$&')}) Tj ET`;
}

/** Creates a one-page A4 PDF with a title band and a list of labelled values. */
export function createFormPdf({ title, fields, isLocked = false }: FormPdfOptions): Uint8Array {
  const fieldCommands = Object.entries(fields).flatMap(([label, value], index) => {
    const y = 670 - index * 76;
    return [
      `0.4 0.45 0.52 rg ${drawText(label, 13, y)}`,
      `0.06 0.09 0.16 rg ${drawText(value, 21, y - 27)}`,
      `0.88 0.9 0.93 rg 56 ${y - 45} 483 1 re f`,
    ];
  });
  const content = [
    '0.02 0.47 0.34 rg 0 722 595 120 re f',
    `1 1 1 rg ${drawText(title, 30, 770)}`,
    ...fieldCommands,
  ].join('\n');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${isLocked ? ENCRYPTION_ENTRIES : ''} >>`;
  const text = `${body}${crossReferences}${trailer}\nstartxref\n${body.length}\n%%EOF\n`;
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}
