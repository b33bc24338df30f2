import type { UncheckedRow, Version1Backup } from './version1Backup';

type Records = Version1Backup['records'];

/** Includes monthly subscriptions, which raise their item only when they are over the cap. */
function listCarIdsOverCap({ cars, terms }: Records): unknown[] {
  const odometersByCarId = new Map(cars.map(({ id, odometer }) => [id, odometer]));
  return terms
    .filter(({ carId, endDate, startOdometer, capDistance }) => {
      const usedDistance = Number(odometersByCarId.get(carId)) - Number(startOdometer);
      return endDate === null || usedDistance > Number(capDistance ?? Infinity);
    })
    .map(({ carId }) => carId);
}

/** Version 1 had one key for a projected and an actual overrun, and one for due and overdue. */
function listAddedDismissals(records: Records): UncheckedRow[] {
  const carIdsOverCap = new Set(listCarIdsOverCap(records));
  return records.dismissals.flatMap((dismissal) => {
    const itemKey = String(dismissal.itemKey);
    if (itemKey.startsWith('serviceDue:'))
      return { ...dismissal, itemKey: itemKey.replace('serviceDue', 'serviceOverdue') };
    if (itemKey.startsWith('overrun:') && carIdsOverCap.has(dismissal.carId))
      return { ...dismissal, itemKey: itemKey.replace('overrun', 'overCap') };
    return [];
  });
}

/**
 * Turns each service interval into a general service job. The job takes the car's ID, which keeps
 * its snooze key. On a car without an interval, `isScheduledService` was set without being shown.
 */
export function upgradeServices({ records }: Version1Backup): void {
  const carIdsWithInterval = new Set(records.serviceIntervals.map(({ carId }) => carId));
  records.serviceJobs = records.serviceIntervals.map((interval) => ({
    ...interval,
    id: interval.carId,
    jobKey: 'general',
  }));
  for (const entry of records.entries) {
    const isGeneralService = entry.isScheduledService && carIdsWithInterval.has(entry.carId);
    entry.jobKeys = isGeneralService ? ['general'] : [];
  }
  records.dismissals = [...records.dismissals, ...listAddedDismissals(records)];
}
