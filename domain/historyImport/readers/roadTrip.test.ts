import { parseEntries, parseLines } from '@/tests/support/historyFiles';

const EXPORT = [
  'ROAD TRIP CSV ",."',
  'Version,Language',
  '1500,en',
  '',
  'FUEL RECORDS',
  'Odometer (mi),Trip,Date,Amount,Units,Price,Total,Partial,MPG,Note,Octane,Location,Payment,Conditions,Reset,Categories,Flags,Currency',
  '500,,"2023-2-3 18:39",10,Gal,3.5,35,,,"One\n\nTwo",,,,,Reset,,0,',
  '800,300,"2023-2-9 8:00",30,L,1.5,45,Partial,,,,,,,,,0,CAD',
  '',
  'MAINTENANCE RECORDS',
  'Description,Date,Odometer (mi.),Cost,Note,Location,Type,Subtype',
  '"Rattle checked","2023-3-6 16:26",900,,,,Service,Warranty',
  '"Floor mats","2023-3-7",910,80,,,Expense,',
  '',
  'ROAD TRIPS',
  'Name,Start Date,Start Odometer (mi.),End Date,End Odometer,Note,Distance',
  'Coast,"2023-2-4 9:00",510,"2023-2-8 9:00",790,,280',
  '',
  'VEHICLE',
  'Name,Odometer,Units,Notes,Tank Capacity,Tank Units,Home Currency',
  'Wagon,mi,MPG,,,gal,USD',
  '',
  'VALUATIONS',
  'Type,Date,Odometer,Price',
  'Purchase,"2023-1-30",10,24000',
  'Estimate,"2023-3-30",950,21000',
];

it('reads the car and its price, with no question and no skipped row', async () => {
  expect(await parseLines(EXPORT)).toMatchObject({
    format: 'roadTrip',
    cars: [
      {
        name: 'Wagon',
        unit: 'mi',
        purchase: { amountCents: 2400000, currency: 'USD', odometer: 10 },
      },
    ],
    unresolvedQuestions: [],
    skippedRows: [],
  });
});

it('reads each fill in its own unit and currency', async () => {
  expect((await parseEntries(EXPORT)).slice(0, 2)).toMatchObject([
    { quantity: 37.85411784, currency: 'USD', note: 'One\n\nTwo' },
    { quantity: 30, currency: 'CAD' },
  ]);
});

it('reads Reset and Partial', async () => {
  expect((await parseEntries(EXPORT)).slice(0, 2)).toMatchObject([
    { missedPreviousFill: true, fullTank: true },
    { missedPreviousFill: false, fullTank: false },
  ]);
});

it('reads maintenance with and without a cost', async () => {
  expect((await parseEntries(EXPORT)).slice(2)).toMatchObject([
    { type: 'service', amountCents: null, note: 'Warranty · Rattle checked' },
    { type: 'other', amountCents: 8000, note: 'Floor mats' },
  ]);
});
