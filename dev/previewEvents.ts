/** After this event on `window`, every database statement throws. */
export const FAIL_DATABASE_EVENT = 'leeway:fail-database';

/** After this event on `window`, no query result reaches a screen, which therefore keeps loading. */
export const STALL_QUERIES_EVENT = 'leeway:stall-queries';

/** This event on `window` presses the reminder of a document that has been deleted. */
export const PRESS_STALE_REMINDER_EVENT = 'leeway:press-stale-reminder';

/** This event on `window` sends a file that an earlier launch has received too. */
export const SEND_REPEATED_FILE_EVENT = 'leeway:send-repeated-file';

/** This event on `window` sends a file whose download never completes. */
export const SEND_STALLED_FILE_EVENT = 'leeway:send-stalled-file';
