import { act, screen, waitFor } from '@testing-library/react-native';
import { selectDocumentListData } from '@/database/documents';
import { updateSettings } from '@/database/settings';
import { createCarDraft } from '@/dev/scenarios/drafts';
import { createSpreadsheetText } from '@/dev/scenarios/historyFiles';
import { seedDocument } from '@/dev/scenarios/seedDocument';
import { changeOwnership, PAY_OFF } from '@/operations/cars/changeOwnership';
import { saveCar } from '@/operations/cars/saveCar';
import { createJpegBytes, createPdfBytes, listFilePaths } from '../support/attachments';
import { createTestCar } from '../support/records';
import {
  enterText,
  flushUpdates,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  selectDate,
} from '../support/renderApp';
import { launchOnDate } from '../support/series';
import { createTestContext, type TestContext } from '../support/testContext';

const PHOTO = { name: 'front.jpg', bytes: createJpegBytes() };
const PDF = { name: 'policy.pdf', bytes: createPdfBytes() };

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext();
  carId = createTestCar(context);
});

function listStoredDocuments() {
  return selectDocumentListData(context.database).documents;
}

async function pickFiles(source: string, ...files: (typeof PHOTO)[]): Promise<void> {
  context.attachmentPicker.queuedFiles.push(...files);
  await pressButton(source);
}

/** Suspends a picker method. The returned function resolves it with one photo. */
function deferPhoto(method: 'capturePhoto' | 'recoverPendingPhotos'): () => Promise<void> {
  let resolvePick = (): void => {};
  jest.spyOn(context.attachmentPicker, method).mockReturnValue(
    new Promise((resolve) => {
      resolvePick = () => resolve([{ name: PHOTO.name, path: 'staging/deferred' }]);
    }),
  );
  return () => {
    context.fileStore.files.set('staging/deferred', PHOTO.bytes);
    resolvePick();
    return flushUpdates();
  };
}

describe('adding a document', () => {
  beforeEach(async () => {
    await renderApp(context);
    await openTab('Documents');
    await pressButton('Add document');
  });

  it('saves an expiry date alone', async () => {
    await pressControl('radio', 'Inspection');
    await selectDate('Expires', '2027-01-26');
    await pressButton('Save document');

    expect(await screen.findByRole('button', { name: /Inspection/ })).toHaveTextContent(
      /18 days left/,
    );
  });

  it('saves several files from several sources in order', async () => {
    await pickFiles('Camera', PHOTO);
    await pickFiles('Files', PDF, PHOTO);
    await pressButton('Save document');

    expect(listStoredDocuments()[0]?.files.map(({ mime }) => mime)).toEqual([
      'image/jpeg',
      'application/pdf',
      'image/jpeg',
    ]);
  });

  it('links to the system settings after saving a date with notifications denied', async () => {
    context.reminderScheduler.permission = 'denied';
    await selectDate('Expires', '2027-05-14');
    await pressButton('Save document');

    await pressButton(/No reminder will come/);

    expect(context.externalApps.settingsOpenCount).toBe(1);
  });

  it('requires a file or an expiry date', async () => {
    await pressButton('Save document');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Add a photo or PDF, or choose an expiry date',
    );
  });

  it('clears the error when a date is chosen', async () => {
    await pressButton('Save document');
    await screen.findByRole('alert');

    await selectDate('Expires', '2027-05-14');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('names a rejected file and the reason', async () => {
    await pickFiles('Files', { name: 'notes.docx', bytes: Uint8Array.of(80, 75, 3, 4) });

    expect(await screen.findByText('notes.docx is not a photo or a PDF.')).toBeOnTheScreen();
  });

  it('links to the system settings when camera access is denied', async () => {
    context.attachmentPicker.isPermissionDenied = true;

    await pressButton('Camera');
    await pressButton('Open settings');

    expect(context.externalApps.settingsOpenCount).toBe(1);
  });

  it('leaves no file when it is discarded', async () => {
    await pickFiles('Photos', PHOTO);

    await pressButton('Close');
    await pressButton('Discard');

    await waitFor(() => expect(listFilePaths(context)).toEqual([]));
  });

  it('closes the discard dialog on a system back press', async () => {
    await enterText('Note', 'Comprehensive');
    await pressButton('Close');
    await screen.findByRole('button', { name: 'Discard' });

    await act(async () => context.systemEvents.emitBackPress());

    expect(screen.queryByRole('button', { name: 'Discard' })).not.toBeOnTheScreen();
  });

  it('leaves no file when a photo arrives after it was closed', async () => {
    const deliverPhoto = deferPhoto('capturePhoto');
    await pressButton('Camera');
    await pressButton('Close');

    await deliverPhoto();

    expect(listFilePaths(context)).toEqual([]);
  });

  it('keeps the form after a full disk, so that saving can be repeated', async () => {
    await pickFiles('Files', PDF);
    await enterText('Note', 'Comprehensive');
    context.fileStore.capacityBytes = PDF.bytes.length;
    await pressButton('Save document');
    await screen.findByText(/out of storage/);

    context.fileStore.capacityBytes = 1_000;
    await pressButton('Save document');

    expect(listStoredDocuments()).toMatchObject([
      { note: 'Comprehensive', files: [{ mime: 'application/pdf' }] },
    ]);
  });
});

it.each([
  ['Keep both', null],
  ['It replaces Insurance (until 31 Jul 2027)', expect.any(String)],
])('applies the answer "%s" to a second insurance', async (answer, expectedSuccessorId) => {
  await seedDocument(context, carId, { expiresAt: '2027-07-31' });
  await renderApp(context);
  await openTab('Documents');
  await pressButton('Add document');
  await selectDate('Expires', '2029-01-08');
  await pressButton('Save document');

  await pressButton(answer);

  expect(listStoredDocuments().map(({ replacedById }) => replacedById)).toEqual([
    expectedSuccessorId,
    null,
  ]);
});

it('shows an expired driving licence on Home with an empty garage', async () => {
  await renderApp(await createTestContext());
  await openTab('Documents');
  await pressButton('Add document');
  await selectDate('Expires', '2027-01-07');
  await pressButton('Save document');

  await openTab('Home');

  expect(await screen.findByText('Your driving licence has expired')).toBeOnTheScreen();
});

it('shares a PDF receipt under a name with its car and date', async () => {
  await renderApp(context);
  await pressButton('Log cost');
  await pressButton('Receipt');
  await pickFiles('Files', PDF);
  await pressButton('View receipt');

  await pressButton('Share');

  expect(context.externalApps.sharedFiles).toEqual([
    { path: 'exports/clio-receipt-2027-01-08.pdf', mimeType: 'application/pdf' },
  ]);
});

describe('editing a document', () => {
  beforeEach(async () => {
    await seedDocument(context, carId, {
      expiresAt: '2027-05-14',
      fileContents: [PHOTO.bytes, PDF.bytes],
    });
    await renderApp(context);
    await openTab('Documents');
    await pressButton(/Insurance/);
    await pressButton('Edit');
  });

  it('deletes a removed file on saving', async () => {
    await pressButton('Remove file 1');
    await pressButton('Save document');

    expect([...context.fileStore.files.values()]).toEqual([PDF.bytes]);
  });

  it('keeps a removed file when the change is discarded', async () => {
    await pressButton('Remove file 1');
    await pressButton('Close');
    await pressButton('Discard');

    expect(listFilePaths(context)).toHaveLength(2);
  });

  it('shows a cleared expiry in the viewer', async () => {
    await pressButton('Remove the expiry date');
    await pressButton('Save document');

    expect(await screen.findByText('Added 8 Jan 2027')).toBeOnTheScreen();
  });

  async function deleteDocument(): Promise<void> {
    await pressButton('Delete document');
    await screen.findByText('Delete this document?');
    await pressButton('Delete document');
  }

  it('returns to the list after the document is deleted', async () => {
    await deleteDocument();

    expect(await screen.findByText('Your papers, always with you')).toBeOnTheScreen();
  });
});

describe('a photo recovered at launch', () => {
  beforeEach(async () => {
    const deliverPhoto = deferPhoto('recoverPendingPhotos');
    await renderApp(context);
    await deliverPhoto();
  });

  it.each([
    ['Add as a document', 'Remove file 1'],
    ['Add as a receipt', 'Remove receipt'],
  ])('is attached in the editor after "%s"', async (choice, expectedButtonName) => {
    await pressButton(choice);

    expect(await screen.findByRole('button', { name: expectedButtonName })).toBeOnTheScreen();
  });

  it('is offered again when discarding is not confirmed', async () => {
    await pressButton('Cancel');
    await pressButton('Keep it');

    expect(await screen.findByText('Your photo is still here')).toBeOnTheScreen();
  });

  it('is deleted when discarding is confirmed', async () => {
    await pressButton('Cancel');
    await pressButton('Discard');

    expect(listFilePaths(context)).toEqual([]);
  });
});

describe('a file from another app', () => {
  async function sendFile(file: typeof PDF): Promise<void> {
    await act(async () => context.incomingFiles.sendFile(file));
    await flushUpdates();
  }

  it('is saved as a document after a cold start', async () => {
    context.incomingFiles.sendFile(PDF);
    await renderApp(context);
    await pressButton('Add as a document');
    await pressButton('Save document');

    expect(listStoredDocuments()).toMatchObject([{ files: [{ name: 'policy.pdf' }] }]);
  });

  it('leaves no file when it is cancelled', async () => {
    await renderApp(context);
    await sendFile(PDF);
    await pressButton('Cancel');

    expect(listFilePaths(context)).toEqual([]);
  });

  it('opens the import when it is a CSV file', async () => {
    await renderApp(context);
    await sendFile({ name: 'fills.csv', bytes: Buffer.from(createSpreadsheetText(5)) });

    expect(await screen.findByText('Check the columns')).toBeOnTheScreen();
  });

  it('is deferred until an unsaved editor is closed', async () => {
    await renderApp(context);
    await pressButton('Log fill');
    await enterText('Amount', '54');
    await sendFile(PDF);
    expect(screen.queryByText('Document or receipt?')).toBeNull();

    await pressButton('Save fill');
    expect(await screen.findByText('Document or receipt?')).toBeOnTheScreen();
  });

  it('is deferred until the previous file is saved', async () => {
    context.incomingFiles.sendFile(PDF);
    context.incomingFiles.sendFile(PHOTO);
    await renderApp(context);
    await pressButton('Add as a document');
    await pressButton('Save document');
    await pressButton('Add as a receipt');

    expect(await screen.findByRole('button', { name: 'Remove receipt' })).toBeOnTheScreen();
  });

  it('is deferred until the dialog of a recovered photo closes', async () => {
    context.attachmentPicker.cachedPhotos = [PHOTO];
    context.incomingFiles.sendFile(PDF);
    await renderApp(context);
    await pressButton('Cancel');
    await pressButton('Discard');

    expect(await screen.findByText('Document or receipt?')).toBeOnTheScreen();
  });

  describe('when the clock question follows its question', () => {
    beforeEach(async () => {
      const finance = { endDate: null, monthlyPayment: 28_900, currency: 'EUR' };
      const draft = createCarDraft({ name: 'Van', ownership: 'financed', finance });
      const financedCarId = saveCar(context, { draft, firstPaymentDate: '2026-12-01' });
      launchOnDate(context, '2031-01-08');
      changeOwnership(context, financedCarId, PAY_OFF);
      await renderApp(context);
      await sendFile(PDF);
      context.clock.setTime('2027-01-08T12:00');
      await act(async () => context.systemEvents.emitForeground());
    });

    it('keeps the file', async () => {
      expect(await screen.findByText('Document or receipt?')).toBeOnTheScreen();
      expect(listFilePaths(context)).toHaveLength(1);
    });

    it('asks the clock question next', async () => {
      await pressButton('Add as a document');

      expect(await screen.findByText(/^Is today 8.Jan.2027\?$/)).toBeOnTheScreen();
    });
  });

  it('is offered again after the first car is added', async () => {
    context = await createTestContext();
    await renderApp(context);
    await sendFile(PDF);
    await pressButton('Add a car');
    await enterText('Nickname', 'Clio');
    await enterText(/^Odometer/, '1000');
    await pressButton('Save car');

    expect(await screen.findByText('Document or receipt?')).toBeOnTheScreen();
  });

  it('is not staged when a relaunch repeats it', async () => {
    context.incomingFiles.sendFile({ ...PDF, isRepeated: true });
    await renderApp(context);

    expect(listFilePaths(context)).toEqual([]);
  });

  it('opens on request when a relaunch repeats it', async () => {
    context.incomingFiles.sendFile({ ...PDF, isRepeated: true });
    await renderApp(context);
    await pressButton(/Open it again/);
    expect(await screen.findByText('Document or receipt?')).toBeOnTheScreen();
  });
});

it("names the inspection after the country in Settings, and not the phone's", async () => {
  updateSettings(context.database, { countryCode: 'GB' });
  await renderApp(context);
  await openTab('Documents');
  await pressButton('Add document');

  expect(await screen.findByRole('radio', { name: 'MOT' })).toBeOnTheScreen();
});
