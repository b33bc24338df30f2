/** After this event on `window`, every database statement throws. */
export const FAIL_DATABASE_EVENT = 'leeway:fail-database';

/** After this event on `window`, no query result reaches a screen, which therefore keeps loading. */
export const STALL_QUERIES_EVENT = 'leeway:stall-queries';
