import { requireCarProfile, updateTerm } from '@/database/cars';
import { upsertDismissal } from '@/database/dismissals';
import { selectCarDetail } from '@/database/views/carDetail';
import { selectGlance, type Glance } from '@/database/views/glance';
import { selectStoryPage } from '@/database/views/storyPage';
import { createCarDraft, createTermDraft } from '@/dev/scenarios/drafts';
import type { CalendarDate } from '@/domain/calendarDate';
import type { Car } from '@/domain/cars/car';
import { getAttentionItemKey } from '@/domain/home/attentionItem';
import type { StoryPage } from '@/domain/story/story';
import { loadInsights } from '@/tests/support/loadInsights';
import { listDistanceMilestones, listStoredReadings } from '@/tests/support/odometerHistory';
import {
  buildTestEntry,
  createTestCar,
  createTestEntry,
  listStoredEntries,
} from '@/tests/support/records';
import { getEntryOn, getFirstSeries } from '@/tests/support/series';
import { readStoredState } from '@/tests/support/storedState';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { getToday } from '../appContext';
import { saveCar } from '../cars/saveCar';
import { saveEntry, writeEntry } from '../entries/saveEntry';
import { createDueEntries } from '../schedules/createDueEntries';
import { deleteSeries } from '../schedules/deleteSeries';
import { syncOdometersWithClock } from './odometerState';
import { saveReading } from './saveReading';

const TODAY = '2027-01-08';
const WRONG_DATE = '2031-01-08';
const TERM = createTermDraft('2026-01-08', { monthlyFeeCents: 35_000 });

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext({ now: `${TODAY}T09:32:00` });
});

function launchOn(date: CalendarDate): void {
  context.clock.setTime(`${date}T09:32:00`);
  createDueEntries(context);
  syncOdometersWithClock(context);
}

function runWithClockOn(date: CalendarDate, action: () => void): void {
  launchOn(date);
  action();
  launchOn(TODAY);
}

function readCar(): Car {
  return requireCarProfile(context.database, carId).car;
}

function readGlance(): Glance {
  return selectGlance(context.database, getToday(context));
}

function readStory(): StoryPage {
  const filter = { carId, searchTerms: [], today: getToday(context) };
  return selectStoryPage(context.database, filter, null);
}

describe('a lease with 13 payments, after one launch in 2031', () => {
  beforeEach(() => {
    const draft = createCarDraft({ ownership: 'leased', odometer: 8_000, term: TERM });
    carId = saveCar(context, { draft, firstPaymentDate: TERM.startDate });
    launchOn(WRONG_DATE);
    launchOn(TODAY);
  });

  it.each([
    [TODAY, 13],
    ['2027-02-07', 13],
    ['2027-02-08', 14],
  ])('on %s shows %i payments in Story', (date, expectedCount) => {
    launchOn(date);

    expect(readStory().items.filter(({ kind }) => kind === 'entry')).toHaveLength(expectedCount);
  });

  it('counts 13 in Car Detail', () => {
    expect(selectCarDetail(context.database, carId, TODAY)?.entrySummary.entryCount).toBe(13);
  });

  it('totals €4,550 in Insights', () => {
    expect(loadInsights(context).totalCosts).toMatchObject([{ totalCents: 455_000 }]);
  });

  it('deletes no payment', () => {
    expect(listStoredEntries(context)).toHaveLength(36);
  });
});

describe('a monthly cost that was typed in 2031 and repeated once', () => {
  function listStoryEntryDates(): CalendarDate[] {
    return readStory().items.flatMap(({ kind, record }) => (kind === 'entry' ? record.date : []));
  }

  beforeEach(async () => {
    carId = createTestCar(context);
    launchOn(WRONG_DATE);
    const entry = buildTestEntry(context, carId, { type: 'parking' });
    await saveEntry(context, entry, { frequency: 'monthly', endDate: null });
    launchOn('2031-02-08');
    launchOn(TODAY);
  });

  it('lists only the typed entry in Story', () => {
    expect(listStoryEntryDates()).toEqual([WRONG_DATE]);
  });

  it('repeats from the corrected date of the typed entry', async () => {
    const entry = { ...getEntryOn(context, WRONG_DATE), date: TODAY };

    await saveEntry(context, entry, null, { scope: 'later' });
    launchOn('2027-02-08');

    expect(listStoryEntryDates()).toEqual(['2027-02-08', TODAY]);
  });

  it('keeps the typed entry when only the series is deleted', async () => {
    await deleteSeries(context, getFirstSeries(context).id, 'keepEntries');

    expect(listStoryEntryDates()).toEqual([WRONG_DATE]);
  });
});

describe('a lease at 14,000 km with an overrun', () => {
  beforeEach(() => {
    carId = createTestCar(context, { createdAt: TERM.startDate, ownership: 'leased', term: TERM });
    createTestEntry(context, carId, { id: 'fill', date: '2027-01-01', odometer: 14_000 });
  });

  describe.each([WRONG_DATE, '2027-01-09'])('and a reading of 14,500 km on %s', (date) => {
    beforeEach(() => {
      runWithClockOn(date, () => saveReading(context, { carId, date, odometer: 14_500 }));
    });

    it('shows the overrun', () => {
      expect(readGlance().attentionItem).toMatchObject({
        rule: 'overrun',
        car: { odometer: 14_000 },
      });
    });

    it('accepts a higher fill today', () => {
      writeEntry(context, buildTestEntry(context, carId, { odometer: 14_600 }));

      expect(readCar().odometer).toBe(14_600);
    });

    it('lists the reading in Story', () => {
      expect(readStory().items[0]).toMatchObject({ kind: 'reading', record: { date } });
    });

    it('uses the reading when its day comes', () => {
      launchOn(date);

      expect(readCar()).toMatchObject({ odometer: 14_500, odometerUpdatedAt: date });
    });

    it('ignores the reading when its day comes after a higher fill', () => {
      createTestEntry(context, carId, { odometer: 14_600 });
      launchOn(date);

      expect(listStoredReadings(context).at(-1)).toMatchObject({ date, isIgnored: true });
    });
  });

  describe('and a fill at 20,100 km dated later this month', () => {
    beforeEach(() => {
      runWithClockOn('2027-01-30', () =>
        createTestEntry(context, carId, { odometer: 20_100, quantity: 61 }),
      );
    });

    it('leaves it out of the total of the month', () => {
      expect(readStory().monthTotals).toMatchObject([{ amountCents: 5_000 }]);
    });

    it('does not show it as the last fill', () => {
      expect(readGlance().lastFill?.entry.id).toBe('fill');
    });

    it('has no milestone from it', () => {
      expect(listDistanceMilestones(context)).toMatchObject([{ distance: 10_000 }]);
    });

    it('gives the economy to the same fill when it is entered again today', () => {
      createTestEntry(context, carId, { odometer: 20_100, quantity: 61 });

      expect(readGlance().lastFill?.consumption).toEqual({ distance: 6_100, quantity: 61 });
    });

    it('saves an edit that keeps its date', () => {
      writeEntry(context, { ...listStoredEntries(context)[1]!, note: 'Motorway' });

      expect(listStoredEntries(context)[1]).toMatchObject({ date: '2027-01-30', note: 'Motorway' });
    });

    it('keeps a higher odometer when its day comes', () => {
      createTestEntry(context, carId, { odometer: 20_500 });
      launchOn('2027-01-30');

      expect(readCar().odometer).toBe(20_500);
    });
  });

  it('shows the overrun that was snoozed in 2028', () => {
    const itemKey = getAttentionItemKey(readGlance().attentionItem!);
    upsertDismissal(context.database, { itemKey, carId, until: '2028-01-15' });

    expect(readGlance().attentionItem?.rule).toBe('overrun');
  });

  it('shows the overrun that was accepted in 2028', () => {
    const acceptance = { overrunAcceptedUntil: '2028-07-08', acceptedOverrunDistance: 13_000 };
    updateTerm(context.database, carId, acceptance);

    expect(readGlance().attentionItem?.rule).toBe('overrun');
  });

  it('has the same data after one launch in 2001', () => {
    writeEntry(
      context,
      buildTestEntry(context, carId, { date: '2026-01-09', odometer: 9_000 }),
      'discardOther',
    );
    const previousState = readStoredState(context);

    launchOn('2001-01-01');
    launchOn(TODAY);

    expect(readStoredState(context)).toEqual(previousState);
  });

  it('ignores only the reading that was saved in 2001', () => {
    const date = '2001-01-01';
    runWithClockOn(date, () => saveReading(context, { carId, date, odometer: 14_500 }));

    expect(listStoredReadings(context)).toMatchObject([
      { date, isIgnored: true },
      { isIgnored: false },
    ]);
  });
});

it('shows the overrun of a lease that was added in 2031', () => {
  runWithClockOn(WRONG_DATE, () => {
    carId = createTestCar(context, { ownership: 'leased', odometer: 14_000, term: TERM });
  });

  expect(readGlance().attentionItem?.rule).toBe('overrun');
});
