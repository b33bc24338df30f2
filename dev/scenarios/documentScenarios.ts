import { upsertDocument } from '@/database/documents';
import { addCalendarDays } from '@/domain/calendarDate';
import { DOCUMENT_DEFAULTS, DOCUMENT_KINDS } from '@/domain/documents/document';
import { getToday, type AppContext } from '@/operations/appContext';
import { ATTACHMENT_DIRECTORY } from '@/services/fileStore';
import { createInsuranceSeed } from './demoDocuments';
import { addCarOnDate } from './drafts';
import { createFormPdf } from './files/createFormPdf';
import { createFormPhoto } from './files/createFormPhoto';
import { seedDocument, type DocumentSeed } from './seedDocument';

const DOCUMENTS_PER_CAR = 50;
const TRUNCATED_FILE_BYTES = 40;

/** One car with an expired and an expiring document, and with a locked, damaged and missing file. */
export async function seedDocumentErrors(context: AppContext): Promise<void> {
  const today = getToday(context);
  const carId = addCarOnDate(context, today);
  const photo = createFormPhoto('inspection');
  const lockedPdf = createFormPdf({ title: 'Contrato', fields: {}, isLocked: true });
  const seeds: DocumentSeed[] = [
    createInsuranceSeed('Renault Clio', 'Terceros ampliado', addCalendarDays(today, -1)),
    {
      kind: 'inspection',
      expiresAt: addCalendarDays(today, 18),
      note: 'Defecto leve en la luz de la matrícula, revisar antes de la cita. '.repeat(8).trim(),
      fileContents: [photo, photo],
    },
    { kind: 'contract', title: 'Contrato de compra', fileContents: [lockedPdf] },
    { kind: 'other', title: 'Garantía', fileContents: [photo.slice(0, TRUNCATED_FILE_BYTES)] },
  ];
  for (const seed of seeds) await seedDocument(context, carId, seed);
  upsertDocument(context.database, {
    ...DOCUMENT_DEFAULTS,
    id: context.generateId(),
    carId,
    kind: 'registration',
    addedAt: today,
    files: [{ path: `${ATTACHMENT_DIRECTORY}/missing.jpg`, mime: 'image/jpeg' }],
  });
}

/** Stores `documentCount` documents of two photos each, 50 per car, expiring one day apart. */
export async function seedManyDocuments(context: AppContext, documentCount: number): Promise<void> {
  const today = getToday(context);
  const photo = createFormPhoto('inspection');
  let carId = '';
  for (let index = 0; index < documentCount; index += 1) {
    if (index % DOCUMENTS_PER_CAR === 0)
      carId = addCarOnDate(context, today, { name: `Van ${index / DOCUMENTS_PER_CAR + 1}` });
    await seedDocument(context, carId, {
      kind: DOCUMENT_KINDS[index % DOCUMENT_KINDS.length],
      expiresAt: addCalendarDays(today, 60 + index),
      fileContents: [photo, photo],
    });
  }
}
