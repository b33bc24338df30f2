import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { seedManyDocuments } from '@/dev/scenarios/documentScenarios';
import { seedDocument, type DocumentSeed } from '@/dev/scenarios/seedDocument';
import { createJpegBytes, createPdfBytes, listFilePaths } from '../support/attachments';
import { createTestCar } from '../support/records';
import { enterText, flushUpdates, openTab, pressButton, renderApp } from '../support/renderApp';
import { createTestContext, type TestContext } from '../support/testContext';

/** A virtualized list renders its next batch from a 50 ms timer. */
const LIST_BATCH_DELAY_MS = 80;
const TWO_PHOTOS = [createJpegBytes('front'), createJpegBytes('back')];

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function openDocumentList(): Promise<void> {
  await renderApp(context);
  await openTab('Documents');
  await flushUpdates(LIST_BATCH_DELAY_MS);
}

async function openInsurance(seed: DocumentSeed): Promise<void> {
  await seedDocument(context, createTestCar(context), seed);
  await openDocumentList();
  await pressButton(/Insurance/);
  await screen.findByRole('button', { name: 'Edit' });
  await flushUpdates(LIST_BATCH_DELAY_MS);
}

async function fireGesture(testId: string, events: object[] = []): Promise<void> {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await flushUpdates(LIST_BATCH_DELAY_MS);
}

describe('the document list', () => {
  it('opens the Car Editor when there is no car', async () => {
    await openDocumentList();

    await pressButton('Add a car');

    expect(await screen.findByRole('button', { name: 'Save car' })).toBeOnTheScreen();
  });

  it('preselects the car whose first document is added', async () => {
    await seedDocument(context, createTestCar(context), { expiresAt: '2027-05-14' });
    createTestCar(context, { name: 'Van' });
    await openDocumentList();

    await pressButton('Add its first document, Van');

    expect(await screen.findByRole('button', { name: 'Belongs to, Van' })).toBeOnTheScreen();
  });

  it('describes a document by its expiry and files', async () => {
    const fileContents = [...TWO_PHOTOS, createPdfBytes()];
    await seedDocument(context, createTestCar(context), { expiresAt: '2027-05-14', fileContents });

    await openDocumentList();

    expect(await screen.findByText('14 May 2027 · 2 photos · PDF')).toBeOnTheScreen();
  });

  it('loads 500 documents without reading the bytes of any file', async () => {
    await seedManyDocuments(context, 500);
    const readBytes = jest.spyOn(context.fileStore, 'readBytes');

    await openDocumentList();
    await screen.findAllByText(/2 photos/);

    expect(readBytes).not.toHaveBeenCalled();
  });
});

describe('the viewer with two photos', () => {
  beforeEach(() =>
    openInsurance({ title: 'GAP cover', expiresAt: '2027-05-14', fileContents: TWO_PHOTOS }),
  );

  it('updates the page number after a swipe', async () => {
    const { width } = Dimensions.get('window');

    fireEvent.scroll(screen.getByRole('img', { name: 'Photo 1' }), {
      nativeEvent: {
        contentOffset: { x: width, y: 0 },
        contentSize: { width: 2 * width, height: 500 },
        layoutMeasurement: { width, height: 500 },
      },
    });
    await flushUpdates(LIST_BATCH_DELAY_MS);

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  it('shares the visible photo under a descriptive name', async () => {
    await pressButton('Next file');
    await flushUpdates(LIST_BATCH_DELAY_MS);
    await pressButton('Share');

    const path = 'exports/clio-gap-cover-2027-05-14-2.jpg';
    expect(context.externalApps.sharedFiles).toEqual([{ path, mimeType: 'image/jpeg' }]);
    expect(context.fileStore.files.get(path)).toEqual(createJpegBytes('back'));
  });

  it('suspends paging after a pinch', async () => {
    await fireGesture('pinch', [{ scale: 1 }, { scale: 1 }, { scale: 2 }]);

    expect(screen.queryByRole('button', { name: 'Next file' })).not.toBeOnTheScreen();
  });

  it('suspends paging after a double tap', async () => {
    await fireGesture('double-tap');

    expect(screen.queryByRole('button', { name: 'Next file' })).not.toBeOnTheScreen();
  });

  it('resumes paging after a double tap on a zoomed photo', async () => {
    await fireGesture('pinch', [{ scale: 1 }, { scale: 1 }, { scale: 2 }]);
    await fireGesture('double-tap');

    expect(screen.getByRole('button', { name: 'Next file' })).toBeOnTheScreen();
  });

  it('explains a photo that cannot be decoded', () => {
    const image = screen.getByRole('img', { name: 'Photo 1' }).findByType(Image);

    fireEvent(image, 'error', { error: 'Decoding failed' });

    expect(screen.getByRole('heading', { name: 'This file is damaged' })).toBeOnTheScreen();
  });
});

describe('the viewer with a PDF', () => {
  beforeEach(() => openInsurance({ fileContents: [createPdfBytes()] }));

  it('passes the stored file to the PDF view', () => {
    const [path] = listFilePaths(context);

    expect(screen.getByTestId('pdf-view')).toHaveProp('uri', `file:///memory/${path}`);
  });

  it.each([
    ['locked', 'This PDF is locked'],
    ['damaged', 'This file is damaged'],
  ])('explains a %s file', (reason, expectedHeading) => {
    fireEvent(screen.getByTestId('pdf-view'), 'error', reason);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});

describe('the viewer with a missing file', () => {
  beforeEach(async () => {
    jest.spyOn(context.fileStore, 'getSize').mockReturnValue(null);
    await openInsurance({ fileContents: [createPdfBytes()] });
  });

  it('explains that the file is missing', () => {
    expect(screen.getByRole('heading', { name: 'This file is missing' })).toBeOnTheScreen();
  });

  it('has no Share button', () => {
    expect(screen.queryByRole('button', { name: 'Share' })).not.toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  it('explains a document without a file', async () => {
    await openInsurance({ expiresAt: '2027-05-14' });

    expect(screen.getByRole('heading', { name: 'Only the date is saved' })).toBeOnTheScreen();
  });

  it('explains a policy with details and without a file', async () => {
    await openInsurance({ expiresAt: '2027-05-14', policyNumber: 'AV-4711' });

    expect(screen.getByRole('heading', { name: 'Only the details are saved' })).toBeOnTheScreen();
  });

  it('marks a document as replaced by a later one in one press', async () => {
    const carId = createTestCar(context);
    await seedDocument(context, carId, { expiresAt: '2027-01-20' });
    await seedDocument(context, carId, { expiresAt: '2028-01-20' });
    await renderApp(context);
    await pressButton('Open document');

    await pressButton('Replaced by Insurance (until 20 Jan 2028)');
    await pressButton('Open replacement');

    expect(await screen.findByText('Valid until 20 Jan 2028')).toBeOnTheScreen();
  });

  it('undoes "No longer needed" with "Still in force"', async () => {
    await openInsurance({ expiresAt: '2027-05-14' });
    await pressButton('No longer needed');
    await screen.findByText('Not needed');

    await pressButton('Still in force');

    expect(await screen.findByText('Valid')).toBeOnTheScreen();
  });
});

describe('at the roadside', () => {
  beforeEach(async () => {
    await seedDocument(context, createTestCar(context, { make: 'Renault', model: 'Clio' }), {
      expiresAt: '2027-01-07',
      provider: 'Aviva',
      assistancePhone: '+34 900 123 456 (24h)',
      note: 'Private',
      fileContents: [createPdfBytes()],
    });
    await openDocumentList();
    await pressButton(/At the roadside/);
  });

  it('calls the assistance number', async () => {
    await pressButton(/Call assistance/);

    expect(context.externalApps.dialedNumbers).toEqual(['+34900123456']);
  });

  it('shows a plate that was added from its row', async () => {
    await pressButton('Add the plate');
    await enterText('Plate', '1234 bcd');
    await pressButton('Save car');

    expect(await screen.findByText('1234 BCD')).toBeOnTheScreen();
  });

  it('opens the policy in one press', async () => {
    await pressButton(/^Insurance/);

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  });

  it('shares the details, with one that was just added', async () => {
    await pressButton('Add the policy number');
    await enterText('Policy number', 'AV-4711');
    await pressButton('Save document');

    await pressButton('Share the details');

    expect(context.externalApps.sharedTexts[0]?.split('\n')).toEqual([
      'Renault Clio',
      'Insurer: Aviva',
      'Policy number: AV-4711',
      expect.stringMatching(/^This policy expired on 7\sJan\s2027$/),
    ]);
  });
});

describe('at the roadside with an expired policy and undated GAP cover', () => {
  beforeEach(async () => {
    const carId = createTestCar(context);
    await seedDocument(context, carId, { expiresAt: '2027-01-07' });
    await seedDocument(context, carId, { title: 'GAP cover', provider: 'Aviva' });
    await openDocumentList();
    await pressButton(/At the roadside/);
  });

  it('marks the policy that is not on screen as expired', async () => {
    expect(await screen.findByRole('radio', { name: 'Insurance · Expired' })).not.toBeChecked();
  });

  it('opens the editor from the row of the missing expiry date', async () => {
    await pressButton('Add the expiry date');

    expect(await screen.findByDisplayValue('GAP cover')).toBeOnTheScreen();
  });
});
