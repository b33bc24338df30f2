import { assignCarId, createLeaseProfile, createOwnedProfile } from '@/tests/support/profiles';
import { findDefaultCarProfile } from './defaultCar';

const ownedProfile = createOwnedProfile({ id: 'owned' });
const archivedProfile = createOwnedProfile({ id: 'archived', archived: true });
const cappedProfile = assignCarId(createLeaseProfile({ odometer: 0 }), 'capped');

it('returns the chosen car', () => {
  expect(findDefaultCarProfile([cappedProfile, ownedProfile], 'owned')).toBe(ownedProfile);
});

it('returns the first capped car when none is chosen', () => {
  expect(findDefaultCarProfile([ownedProfile, cappedProfile], null)).toBe(cappedProfile);
});

it('returns the first active car when none is capped', () => {
  const uncappedProfile = createLeaseProfile({ odometer: 0, capDistance: null });
  const profiles = [archivedProfile, ownedProfile, uncappedProfile];

  expect(findDefaultCarProfile(profiles, null)).toBe(ownedProfile);
});

it.each(['archived', 'deleted'])('ignores a chosen car that is %s', (defaultCarId) => {
  expect(findDefaultCarProfile([archivedProfile, ownedProfile], defaultCarId)).toBe(ownedProfile);
});

it('returns undefined when every car is archived', () => {
  expect(findDefaultCarProfile([archivedProfile], null)).toBeUndefined();
});
