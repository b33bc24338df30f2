import { parseEntries, parseLines } from '@/tests/support/historyFiles';

const HEADER =
  'Datum;Km-Stand;Teil-Km;Spritmenge;Kosten;Währung;Tankart;Reifen;Strecken;Fahrweise;Kraftstoff;Bemerkung;Verbrauch';

function createExport({ fillCode = 1, fuelCode = 7, note = '' } = {}) {
  return [
    HEADER,
    `04.10.2021;12000,00;500,00;35,20;55,10;"CHF";${fillCode};1;14;2;${fuelCode};"${note}";7,04`,
  ];
}

it('reads semicolons, decimal commas and dotted dates', async () => {
  expect(await parseEntries(createExport())).toMatchObject([
    { date: '2021-10-04', odometer: 12000, quantity: 35.2, amountCents: 5510, currency: 'CHF' },
  ]);
});

it('assumes no option', async () => {
  const { questions } = await parseLines(createExport());

  expect(questions).toEqual([]);
});

it.each([
  [0, { missedPreviousFill: true }],
  [1, { fullTank: true, missedPreviousFill: false }],
  [2, { fullTank: false, missedPreviousFill: false }],
  [3, { fullTank: true, missedPreviousFill: true }],
])('reads fill type %d as %j', async (fillCode, expected) => {
  expect(await parseEntries(createExport({ fillCode }))).toMatchObject([expected]);
});

it.each([19, 24])('reads fuel code %d as electricity', async (fuelCode) => {
  expect(await parseEntries(createExport({ fuelCode }))).toMatchObject([{ quantityUnit: 'kWh' }]);
});

it('reads AdBlue as a cost, not a fill', async () => {
  expect(await parseEntries(createExport({ fuelCode: 21 }))).toMatchObject([
    { type: 'other', quantity: null, note: 'AdBlue' },
  ]);
});

it('reads backslash-escaped quotes in a multi-line note', async () => {
  const entries = await parseEntries(createExport({ note: '\\"Super\\";\nteuer' }));

  expect(entries).toMatchObject([{ note: '"Super";\nteuer' }]);
});

it('reads an export that a spreadsheet split at its decimal commas and saved again', async () => {
  const entries = await parseEntries([
    `${HEADER},,,,,,`,
    '04.10.2021;12000,00;500,00;35,20;55,"10;""CHF"";2;1;14;2;7;""Bern"," A1"";7",4',
  ]);

  expect(entries).toMatchObject([
    { quantity: 35.2, amountCents: 5510, currency: 'CHF', fullTank: false, note: 'Bern, A1' },
  ]);
});

it('reads a backslash before a quote as text in an export with standard quoting', async () => {
  const entries = await parseEntries([
    HEADER.replaceAll(';', ','),
    '24/10/2021,12000,500,35.2,55.1,CHF,1,1,14,2,7,"17\\"" Felgen",7.04',
  ]);

  expect(entries).toMatchObject([{ amountCents: 5510, note: '17\\" Felgen' }]);
});

it('reads the separate costs file', async () => {
  const history = await parseLines([
    'Date;Odometer;Cost type;Total price;Currency;Note',
    '04.10.2021;12000;Insurance;1.250,00;EUR;"Yearly"',
  ]);

  expect(history).toMatchObject({
    format: 'spritmonitor',
    cars: [{ entries: [{ type: 'insurance', amountCents: 125000 }] }],
  });
});
