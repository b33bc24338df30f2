import { parseEntries } from '@/tests/support/historyFiles';

it.each([
  [
    'US',
    'Date,Odometer,FuelConsumed,Cost,IsFillToFull,MissedFuelUp,Notes',
    '5/18/2021,7000,8.5,$16.20,False,True,',
  ],
  [
    'German',
    'Cost,Notes,MissedFuelUp,IsFillToFull,FuelConsumed,Odometer,Date',
    '"16,20 €",,True,False,"8,5",7000,18.05.2021',
  ],
])('reads the fills of a %s server in its column order', async (_locale, header, row) => {
  expect(await parseEntries([header, row])).toMatchObject([
    {
      date: '2021-05-18',
      odometer: 7000,
      quantity: 8.5,
      amountCents: 1620,
      fullTank: false,
      missedPreviousFill: true,
    },
  ]);
});

it('joins the description and notes of a service', async () => {
  const entries = await parseEntries([
    'Date,Odometer,Description,Notes,Cost',
    '2021-05-18,7000,Wipers,Front pair,24',
  ]);

  expect(entries).toMatchObject([{ type: 'service', note: 'Wipers · Front pair' }]);
});
