import { createCarDraft, createTermDraft } from '@/dev/scenarios/drafts';
import { createFinancedProfile, createLeaseProfile } from '@/tests/support/profiles';
import { listRemovedContracts } from './carChanges';

const OWNED_DRAFT = createCarDraft({ ownership: 'owned' });
const TERM = createTermDraft('2026-01-08');

describe('listRemovedContracts', () => {
  it('lists the term when a leased car becomes owned', () => {
    expect(listRemovedContracts(OWNED_DRAFT, createLeaseProfile({ odometer: 0 }))).toEqual([
      'term',
    ]);
  });

  it('lists nothing when a lease becomes a subscription', () => {
    const draft = createCarDraft({ ownership: 'subscription', term: TERM });

    expect(listRemovedContracts(draft, createLeaseProfile({ odometer: 0 }))).toEqual([]);
  });

  it('lists the finance record when a financed car becomes owned', () => {
    expect(listRemovedContracts(OWNED_DRAFT, createFinancedProfile('2029-01-08'))).toEqual([
      'finance',
    ]);
  });

  it('omits a finance record without an end date or a payment', () => {
    expect(listRemovedContracts(OWNED_DRAFT, createFinancedProfile(null))).toEqual([]);
  });

  it('lists nothing when a bought car stays owned', () => {
    const profile = createLeaseProfile({ odometer: 0, ownership: 'owned' });

    expect(listRemovedContracts(OWNED_DRAFT, profile)).toEqual([]);
  });

  it('lists the suspended term when a bought car becomes borrowed', () => {
    const profile = createLeaseProfile({ odometer: 0, ownership: 'owned' });

    expect(listRemovedContracts(createCarDraft({ ownership: 'borrowed' }), profile)).toEqual([
      'term',
    ]);
  });
});
