import { EMPTY_PICTURE } from '../../cars/carPicture';
import type { Version1Backup } from './version1Backup';

export function addCarPictures({ records }: Version1Backup): void {
  for (const car of records.cars) Object.assign(car, EMPTY_PICTURE);
}
