import { getActiveTerm } from '../allowance/allowanceStatus';
import { EMPTY_PURCHASE, type CarDraft, type CarProfile, type Term, type TermDraft } from './car';
import { getPeriodicCap } from '../contracts/distanceCap';
import { RATE_DECIMAL_COUNT } from '../contracts/termRatesForm';
import { convertDistance } from '../units';

/** A cap per year or month is unchanged even when new term dates change its total. */
function isCapUnchanged(term: TermDraft, storedTerm: Term): boolean {
  if (term.capDistance === storedTerm.capDistance) return true;
  const cap = getPeriodicCap(term);
  const storedCap = getPeriodicCap(storedTerm);
  return cap?.distance === storedCap?.distance && cap?.period === storedCap?.period;
}

function convertUnchangedTermFields(term: TermDraft, storedTerm: Term, factor: number): TermDraft {
  const convertedTerm = { ...term };
  if (term.capDistance !== null && isCapUnchanged(term, storedTerm)) {
    convertedTerm.capDistance = Math.round(term.capDistance * factor);
  }
  for (const field of ['startOdometer', 'toleranceDistance', 'acceptedOverrunDistance'] as const) {
    const distance = term[field];
    if (distance !== null && distance === storedTerm[field]) {
      convertedTerm[field] = Math.round(distance * factor);
    }
  }
  for (const field of ['excessRate', 'refundRate'] as const) {
    const rate = term[field];
    if (rate !== null && rate === storedTerm[field]) {
      convertedTerm[field] = Number((rate / factor).toFixed(RATE_DECIMAL_COUNT));
    }
  }
  return convertedTerm;
}

/**
 * Converts the distances and rates of `draft` that still equal the stored ones to `draft.unit`.
 * A value that was retyped together with the unit is already in that unit.
 */
function convertUnchangedDistances(
  draft: CarDraft,
  { car, term: storedTerm }: CarProfile,
): CarDraft {
  const factor = convertDistance(1, car.unit, draft.unit);
  const convertedDraft = { ...draft };
  for (const field of ['odometer', 'purchaseOdometer'] as const) {
    const distance = draft[field];
    if (distance && distance === car[field]) convertedDraft[field] = Math.round(distance * factor);
  }
  if (!draft.term || !storedTerm) return convertedDraft;
  return { ...convertedDraft, term: convertUnchangedTermFields(draft.term, storedTerm, factor) };
}

/** The editor shows a rounded cap per year or month, which must not overwrite the exact total. */
function preserveExactCap(term: TermDraft, storedTerm: Term): TermDraft {
  const hasSameDates =
    term.startDate === storedTerm.startDate && term.endDate === storedTerm.endDate;
  if (!hasSameDates || !isCapUnchanged(term, storedTerm)) return term;
  return { ...term, capDistance: storedTerm.capDistance };
}

/** Keeps an accepted overrun unless the edit changes the allowance that it was accepted for. */
function preserveOverrunAcceptance(term: TermDraft, storedTerm: Term): TermDraft {
  const allowanceFields = ['startDate', 'endDate', 'capDistance', 'startOdometer'] as const;
  if (allowanceFields.some((field) => term[field] !== storedTerm[field])) return term;
  const { overrunAcceptedUntil, acceptedOverrunDistance } = storedTerm;
  return { ...term, overrunAcceptedUntil, acceptedOverrunDistance };
}

/** The editor omits the contract of a paid-off or bought car, which an edit must preserve. */
export function restoreSuspendedContract(draft: CarDraft, profile: CarProfile): CarDraft {
  if (draft.ownership !== profile.car.ownership) return draft;
  return {
    ...draft,
    term: draft.term ?? (getActiveTerm(profile) ? null : profile.term),
    finance: draft.finance ?? profile.finance,
  };
}

/** Returns what saving the editor's `draft` over `profile` stores. */
export function resolveCarEdit(
  draft: CarDraft,
  profile: CarProfile,
  convertsDistances: boolean,
): CarDraft {
  // Another ownership type deletes the optional values that it has no field for.
  const clearedValues = draft.ownership !== profile.car.ownership && {
    ...EMPTY_PURCHASE,
    depositCents: null,
    finalPaymentCents: null,
  };
  const resolvedDraft = { ...clearedValues, ...restoreSuspendedContract(draft, profile) };
  if (resolvedDraft.term && profile.term) {
    const term = preserveExactCap(resolvedDraft.term, profile.term);
    resolvedDraft.term = preserveOverrunAcceptance(term, profile.term);
  }
  return convertsDistances ? convertUnchangedDistances(resolvedDraft, profile) : resolvedDraft;
}
