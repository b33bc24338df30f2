import { selectCars } from '@/database/cars';
import { selectContractSeries } from '@/database/costSeries';
import type { Entry } from '@/domain/entries/entry';
import { listStoredEntries } from '@/tests/support/records';
import { launchOnDate } from '@/tests/support/series';
import type { TestContext } from '@/tests/support/testContext';
import { HOUSEHOLD_SOURCES } from '@/tests/support/version1Household';
import { changeOwnership } from '../cars/changeOwnership';
import { editSeries } from './editSeries';

describe.each(HOUSEHOLD_SOURCES)('the series of the version 1 %s', (_name, openHousehold) => {
  let context: TestContext;

  beforeEach(async () => {
    context = await openHousehold();
  });

  function getCarId(carName: string): string {
    return selectCars(context.database).find(({ name }) => name === carName)!.id;
  }

  function listPayments(carName: string): Entry[] {
    const carId = getCarId(carName);
    return listStoredEntries(context).filter(
      (entry) => entry.carId === carId && entry.type === 'payment',
    );
  }

  it('log only the next lease payment in the following month', () => {
    launchOnDate(context, '2027-02-28');

    expect(listStoredEntries(context).slice(67)).toMatchObject([
      { date: '2027-02-08', amountCents: 31_500 },
    ]);
  });

  it('keep the edited and the deleted payment so when all are corrected', () => {
    const series = selectContractSeries(context.database, getCarId('León'))!;

    editSeries(context, series.id, { amountCents: 30_000 }, 'all');

    expect(listPayments('León').map(({ amountCents }) => amountCents)).toEqual([
      30_000,
      30_000,
      33_000,
      ...Array<number>(9).fill(30_000),
    ]);
  });

  it('resume the payments when a pay-off is undone', () => {
    changeOwnership(context, getCarId('Clio'), { ownership: 'financed' });

    expect(listPayments('Clio')).toHaveLength(12);
  });

  it('are suspended on an archived car', () => {
    expect(selectContractSeries(context.database, getCarId('Polo'))?.isSuspended).toBe(true);
  });
});
