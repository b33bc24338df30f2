import { isCacheExpired } from './cacheExpiry';

it('is valid just under 30 minutes after the fetch', () => {
  expect(isCacheExpired(0, 1_799_999)).toBe(false);
});

it('is expired 30 minutes after the fetch', () => {
  expect(isCacheExpired(0, 1_800_000)).toBe(true);
});

it('is expired when the clock was set back to before the fetch', () => {
  expect(isCacheExpired(60_000, 0)).toBe(true);
});
