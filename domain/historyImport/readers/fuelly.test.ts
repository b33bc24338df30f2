import { parseEntries, parseLines } from '@/tests/support/historyFiles';

const US_HEADER =
  'car_name, model, mpg,  odometer, miles, gallons, price, fuelup_date, notes, missed_fuelup, partial_fuelup';
const METRIC_HEADER = US_HEADER.replace('miles, gallons', 'km, litres');
const FILL = 'Van,Transit,20,5300.0,300,10,3.499,2020-07-24,,0,0';
const SERVICE_HEADER =
  'car_name, model, odometer, price, service_date, service_type, sub_service_types, notes';
const IOS_HEADER =
  'Type,MPG,Date,Time,Vehicle,Odometer,Filled Up,Cost/Gallon,Gallons,Total Cost,Notes,Services,Total Cost';

it('multiplies the unit price of a fill by its quantity', async () => {
  expect(await parseEntries([US_HEADER, FILL])).toMatchObject([{ amountCents: 3499 }]);
});

it('reads the odometer, not the trip', async () => {
  expect(await parseEntries([US_HEADER, FILL])).toMatchObject([{ odometer: 5300 }]);
});

it.each([
  ['mi', 37.85411784, US_HEADER],
  ['km', 10, METRIC_HEADER],
])('takes %s and a quantity of %d L from the header', async (unit, quantity, header) => {
  const { cars } = await parseLines([header, FILL]);

  expect(cars).toMatchObject([{ unit, entries: [{ quantity }] }]);
});

it.each([
  ['missed_fuelup', '1,0', { missedPreviousFill: true, fullTank: true }],
  ['partial_fuelup', '0,1', { missedPreviousFill: false, fullTank: false }],
])('reads the %s flag', async (_header, flags, expected) => {
  const entries = await parseEntries([US_HEADER, `Van,Transit,0,5300,0,10,3.5,7/24/20,,${flags}`]);

  expect(entries).toMatchObject([expected]);
});

it('reads the price of a service as its total', async () => {
  const entries = await parseEntries([
    SERVICE_HEADER,
    'Van,Transit,5300,32.00,2020-10-17,service,"air_filter,engine_oil",',
  ]);

  expect(entries).toMatchObject([
    { type: 'service', amountCents: 3200, note: 'air filter, engine oil' },
  ]);
});

it('reads the purchase as the price of the car', async () => {
  const { cars } = await parseLines([SERVICE_HEADER, 'Van,Transit,10,9500.00,2020-01-02,bought,,']);

  expect(cars).toMatchObject([{ entries: [], purchase: { amountCents: 950000 } }]);
});

it('reads the first Total Cost of an iOS fill', async () => {
  const entries = await parseEntries([
    IOS_HEADER,
    'Gas,31,2019-05-04,9:10 AM,Civic,"41,200",Partial,$2.475,8.000,$19.80,,,$0.00',
  ]);

  expect(entries).toMatchObject([
    { type: 'fill', amountCents: 1980, currency: 'USD', odometer: 41200, fullTank: false },
  ]);
});

it('reads an iOS service', async () => {
  const entries = await parseEntries([
    IOS_HEADER,
    'Service,,2019-05-04,9:10 AM,Civic,41200,,,,"$1,045.00",,Clutch,',
  ]);

  expect(entries).toMatchObject([{ type: 'service', amountCents: 104500, note: 'Clutch' }]);
});
