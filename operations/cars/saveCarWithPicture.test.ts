import { requireCarProfile } from '@/database/cars';
import { createCarDraft } from '@/dev/scenarios/drafts';
import { writeStagedFile } from '@/dev/scenarios/seedDocument';
import type { Car } from '@/domain/cars/car';
import { EMPTY_PICTURE, getCarAppearance, type CarPicture } from '@/domain/cars/carPicture';
import { createJpegBytes, createPdfBytes, listFilePaths } from '@/tests/support/attachments';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { stageAttachments } from '../documents/stageAttachments';
import { deleteUnreferencedAttachments } from '../fileCleanup';
import { deleteCar } from './deleteCar';
import { saveCarWithPicture } from './saveCarWithPicture';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function stagePhoto(text?: string): Promise<string> {
  return (await writeStagedFile(context, createJpegBytes(text))).path;
}

async function savePicture(picture: Partial<CarPicture>, carId?: string): Promise<Car> {
  const request = { carId, draft: createCarDraft() };
  const savedId = await saveCarWithPicture(context, request, { ...EMPTY_PICTURE, ...picture });
  return requireCarProfile(context.database, savedId).car;
}

it('draws a car without a choice as a silver hatchback', async () => {
  expect(getCarAppearance(await savePicture({}))).toEqual({
    bodyStyle: 'hatchback',
    paint: 'silver',
  });
});

it('stores the body style and paint', async () => {
  const car = await savePicture({ bodyStyle: 'van', paint: 'white' });
  expect(car).toMatchObject({ bodyStyle: 'van', paint: 'white', photoPath: null });
});

it('keeps the photo when unreferenced files are deleted', async () => {
  const car = await savePicture({ photoPath: await stagePhoto() });
  await deleteUnreferencedAttachments(context);
  expect(car.photoPath).toMatch(/^attachments\//);
  expect(listFilePaths(context)).toEqual([car.photoPath]);
});

it('keeps the photo through an edit', async () => {
  const { id, photoPath } = await savePicture({ photoPath: await stagePhoto() });
  await savePicture({ photoPath, paint: 'red' }, id);
  expect(listFilePaths(context)).toEqual([photoPath]);
});

it('deletes a replaced photo', async () => {
  const { id } = await savePicture({ photoPath: await stagePhoto('old') });
  await savePicture({ photoPath: await stagePhoto('new') }, id);
  expect([...context.fileStore.files.values()]).toEqual([createJpegBytes('new')]);
});

it('deletes a removed photo', async () => {
  const { id } = await savePicture({ photoPath: await stagePhoto() });
  await savePicture({}, id);
  expect(listFilePaths(context)).toEqual([]);
});

it('deletes the photo with the car', async () => {
  const { id } = await savePicture({ photoPath: await stagePhoto() });
  await deleteCar(context, id);
  expect(listFilePaths(context)).toEqual([]);
});

it('leaves only the staged photo when the car is rejected', async () => {
  const photoPath = await stagePhoto();
  const request = { draft: createCarDraft({ year: 2999 }) };
  await expect(
    saveCarWithPicture(context, request, { ...EMPTY_PICTURE, photoPath }),
  ).rejects.toThrow('2999');
  expect(listFilePaths(context)).toEqual([photoPath]);
});

describe('staging a car photo', () => {
  async function stageBytes(bytes: Uint8Array): ReturnType<typeof stageAttachments> {
    await context.fileStore.writeBytes('staging/picked', bytes);
    return stageAttachments(context, [{ name: 'car', path: 'staging/picked' }], 'car');
  }

  it('re-encodes it at 1,200 px, which removes its GPS position', async () => {
    const encodeJpeg = jest.spyOn(context.imageEncoder, 'encodeJpeg');
    const { attachments } = await stageBytes(createJpegBytes());
    expect(encodeJpeg).toHaveBeenCalledWith('staging/picked', attachments[0]?.path, 1_200);
  });

  it('rejects a PDF', async () => {
    const { rejectedFiles } = await stageBytes(createPdfBytes());
    expect(rejectedFiles).toEqual([{ name: 'car', reason: 'notPhoto' }]);
  });
});
