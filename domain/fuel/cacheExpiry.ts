const CACHE_LIFETIME_MS = 30 * 60_000;

/** A `fetchedAt` after `currentTime` means that the clock was set back, so the age is unknown. */
export function isCacheExpired(fetchedAt: number, currentTime: number): boolean {
  const ageMs = currentTime - fetchedAt;
  return ageMs < 0 || ageMs >= CACHE_LIFETIME_MS;
}
