import { and, between, eq, inArray, lte, or, sql, type Column, type SQL } from 'drizzle-orm';
import { parseSearchedAmount, type SearchTerm, type StoryFilter } from '@/domain/story/storyFilter';
import { matchJobKeys } from '../jobEntries';
import { entries, milestones, odometerReadings } from '../schema';

const NO_ROWS = sql`false`;

function matchCar(carIdColumn: Column, { carId }: StoryFilter): SQL | undefined {
  return carId === null ? undefined : eq(carIdColumn, carId);
}

/** Unlike `like`, `instr` treats `%` and `_` as text. */
function matchSearchTerm({
  word,
  entryTypes,
  jobKeys = [],
  carIds = [],
}: SearchTerm): SQL | undefined {
  const amount = parseSearchedAmount(word);
  return or(
    sql`instr(${entries.noteSearchText}, ${word}) > 0`,
    inArray(
      entries.type,
      entryTypes.filter((type) => type !== 'charge'),
    ),
    entryTypes.includes('charge') ? eq(entries.fuel, 'electric') : undefined,
    inArray(entries.carId, carIds),
    amount ? between(entries.amountCents, amount.minCents, amount.maxCents) : undefined,
    jobKeys.length > 0 ? matchJobKeys(jobKeys) : undefined,
  );
}

export function matchEntries(filter: StoryFilter): SQL | undefined {
  return and(matchCar(entries.carId, filter), ...filter.searchTerms.map(matchSearchTerm));
}

export function matchReadings(filter: StoryFilter): SQL | undefined {
  return filter.searchTerms.length > 0 ? NO_ROWS : matchCar(odometerReadings.carId, filter);
}

/** A milestone matches once its date has come. */
export function matchMilestones(filter: StoryFilter): SQL | undefined {
  if (filter.searchTerms.length > 0) return NO_ROWS;
  return and(matchCar(milestones.carId, filter), lte(milestones.date, filter.today));
}
