import { requireCarProfile, updateCar } from '@/database/cars';
import { runTransaction } from '@/database/transaction';
import type { CarPicture } from '@/domain/cars/carPicture';
import type { AppContext } from '../appContext';
import { commitAttachments } from '../documents/commitAttachments';
import { saveCar, type CarSaveRequest } from './saveCar';

/** Runs `saveCar` and stores the picture, whose photo may be staged. Resolves to the car's ID. */
export async function saveCarWithPicture(
  context: AppContext,
  request: CarSaveRequest,
  { bodyStyle, paint, photoPath }: CarPicture,
): Promise<string> {
  const { database } = context;
  const previousPath = request.carId && requireCarProfile(database, request.carId).car.photoPath;
  const change = {
    paths: photoPath ? [photoPath] : [],
    previousPaths: previousPath ? [previousPath] : [],
  };
  return commitAttachments(context, change, (getStoredPath) =>
    runTransaction(database, () => {
      const carId = saveCar(context, request);
      const storedPath = photoPath && getStoredPath(photoPath);
      updateCar(database, carId, { bodyStyle, paint, photoPath: storedPath });
      return carId;
    }),
  );
}
