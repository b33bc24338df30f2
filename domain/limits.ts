export const MAX_DISTANCE = 9_999_999;
export const MAX_AMOUNT_CENTS = 99_999_999_999;
/** In litres or kWh. */
export const MAX_QUANTITY = 9_999;
export const MAX_CAR_NAME_LENGTH = 40;
export const MAX_PLATE_LENGTH = 15;
export const MAX_NOTE_LENGTH = 2_000;
/** Car Detail counts at most this many entries, so that it reads a bounded number of rows. */
export const MAX_SUMMARY_ENTRY_COUNT = 500;
/** The earliest date that can be entered. Version 1 could store earlier ones. */
export const MIN_DATE = '1900-01-01';
export const MAX_DATE = '9999-12-31';
