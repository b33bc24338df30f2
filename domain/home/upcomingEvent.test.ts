import { createAttentionInput } from '@/tests/support/attentionInput';
import { createDocument } from '@/tests/support/documents';
import {
  createFinancedProfile,
  createLeaseProfile,
  createOwnedProfile,
} from '@/tests/support/profiles';
import { createTestSchedule } from '@/tests/support/serviceJobs';
import type { AttentionInput } from './attentionItem';
import { findUpcomingEvent } from './upcomingEvent';

function findEvent(overrides: Partial<AttentionInput>) {
  return findUpcomingEvent(createAttentionInput(overrides), '2027-01-08');
}

it('returns null when no record has a date', () => {
  expect(findEvent({ documents: [createDocument({ expiresAt: null })] })).toBeNull();
});

it.each([
  ['2028-05-14', { kind: 'insurance', date: '2028-05-14' }],
  ['2029-05-14', { kind: 'termEnd', date: '2029-01-08' }],
])('returns the earlier of an expiry on %s and a term end on 2029-01-08', (expiresAt, expected) => {
  const profiles = [createLeaseProfile({ odometer: 100 })];

  expect(findEvent({ profiles, documents: [createDocument({ expiresAt })] })).toMatchObject(
    expected,
  );
});

it('includes an event dated today', () => {
  expect(findEvent({ profiles: [createFinancedProfile('2027-01-08')] })?.kind).toBe('financeEnd');
});

it('skips an event dated yesterday', () => {
  expect(findEvent({ profiles: [createFinancedProfile('2027-01-07')] })).toBeNull();
});

it('returns the due date of a service', () => {
  const serviceSchedules = [
    createTestSchedule([{ intervalMonths: 12, baselineDate: '2026-06-01' }]),
  ];

  expect(findEvent({ serviceSchedules })).toMatchObject({ kind: 'service', date: '2027-06-01' });
});

it('skips a replaced document', () => {
  const documents = [
    createDocument({ expiresAt: '2027-03-01', replacedById: 'successor' }),
    createDocument({ expiresAt: '2028-03-01' }),
  ];

  expect(findEvent({ documents })?.date).toBe('2028-03-01');
});

it('skips the term and finance of a paid-off car', () => {
  const { finance } = createFinancedProfile('2028-01-01');
  const profile = { ...createLeaseProfile({ odometer: 100, ownership: 'owned' }), finance };

  expect(findEvent({ profiles: [profile] })).toBeNull();
});

it('skips an archived car', () => {
  const profiles = [createOwnedProfile({ archived: true })];

  expect(
    findEvent({ profiles, documents: [createDocument({ expiresAt: '2027-06-01' })] }),
  ).toBeNull();
});
