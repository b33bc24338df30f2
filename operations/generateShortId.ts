import type { AppServices } from '@/services/appServices';

/** The last group of a UUID, which is 48 random bits. */
const SHORT_ID_LENGTH = 12;

/**
 * For an ID that is repeated in every entry and its indexes. With a whole UUID as the car's ID, a
 * long history takes 40% more storage.
 */
export function generateShortId({ generateId }: AppServices): string {
  return generateId().slice(-SHORT_ID_LENGTH);
}
