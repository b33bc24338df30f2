import { listProposals, parseWithAnswers } from '@/tests/support/historyFiles';

function createLines(header: string, cells: string[]): string[] {
  return [`Date,Litres,Cost,${header}`, ...cells.map((cell) => `2024-01-05,40,60,${cell}`)];
}

it.each([
  ['Full', { x: 'full', '': 'partial' }],
  ['Full', { No: 'partial', '': 'full' }],
  ['Full', { Y: 'full', N: 'partial', '': null }],
  ['Full', { T: 'full', F: 'partial' }],
  ['Full', { Tak: null, Nie: null }],
  ['Partial', { x: 'partial', '': 'full' }],
  ['Type', { Full: 'full', Partial: 'partial' }],
])('proposes for a "%s" column the fill levels %j', async (header, expected) => {
  expect(await listProposals(createLines(header, Object.keys(expected)), 'fillLevel')).toEqual(
    expected,
  );
});

it.each([
  { E10: 'petrol', GLP: 'lpg', AdBlue: 'notFuel', Ultimate: null },
  { Ultimate: 'carFuel' },
])('proposes the fuels %j', async (expected) => {
  expect(await listProposals(createLines('Fuel type', Object.keys(expected)), 'fuel')).toEqual(
    expected,
  );
});

it('gives a fill the chosen fuel', async () => {
  const { cars } = await parseWithAnswers(createLines('Fuel type', ['Ultimate']), {
    Ultimate: 'diesel',
  });

  expect(cars).toMatchObject([{ fuelType: 'diesel', entries: [{ fuel: 'diesel' }] }]);
});

it('lists at most 100 values, and one question for the rest', async () => {
  const names = Array.from({ length: 500 }, (_, index) => `Grade n${index}`);

  expect(Object.keys(await listProposals(createLines('Fuel type', names), 'fuel'))).toHaveLength(
    101,
  );
});
