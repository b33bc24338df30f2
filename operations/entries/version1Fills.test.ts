import { sql } from 'drizzle-orm';
import { HOUSEHOLD_SOURCES } from '@/tests/support/version1Household';

it.each(HOUSEHOLD_SOURCES)(
  'gives each fill of the version 1 %s the fuel of its car',
  async (_name, openHousehold) => {
    const { database } = await openHousehold();
    const fillCounts = database.values(sql`
      select name, fuel, count(*) from entries join cars on cars.id = car_id
      where fuel is not null group by name, fuel order by name, fuel`);
    expect(fillCounts).toEqual([
      ['Duster', 'lpg', 3],
      ['León', 'petrol', 6],
      ['Prius', 'electric', 3],
      ['Prius', 'petrol', 3],
    ]);
  },
);
