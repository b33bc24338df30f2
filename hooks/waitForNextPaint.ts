/** Three frames: React commits a state change in one, and the native view shows it in the next. */
const PAINT_DELAY_MS = 50;

/** Lets a busy state appear before synchronous work blocks the JavaScript thread. */
export function waitForNextPaint(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, PAINT_DELAY_MS));
}
