import {
  listProposals,
  parseEntries,
  parseLines,
  parseWithAnswers,
} from '@/tests/support/historyFiles';

describe('a category column', () => {
  const LINES = [
    'Date,Category,Cost (£)',
    '2024-01-05,Unleaded,60',
    '2024-01-06,Mats,25',
    '2024-01-19,unleaded,48',
    '2024-01-20,Purchase,9000',
    '2024-01-31,Total,9133',
  ];

  it('proposes the obvious values, and no other', async () => {
    expect(await listProposals(LINES, 'type')).toEqual({
      Unleaded: 'fill',
      Mats: null,
      Purchase: 'purchase',
      Total: 'excluded',
    });
  });

  it('gives each value its count and total', async () => {
    const { questions } = await parseLines(LINES);

    expect(questions.find(({ subject }) => subject === 'Unleaded')).toMatchObject({
      source: 'Category',
      rowCount: 2,
      totals: { GBP: 10800 },
    });
  });

  it('applies an answer to every row with the value', async () => {
    const { cars } = await parseWithAnswers(LINES, { Unleaded: 'toll', Mats: 'excluded' });

    expect(cars).toMatchObject([{ entries: [{ type: 'toll' }, { type: 'toll' }] }]);
  });

  it('is grouped by word when it has over 60 values', async () => {
    const rows = Array.from({ length: 61 }, (_, index) => `2024-01-05,Toll gate ${index},3`);

    expect(await listProposals(['Date,Category,Cost', ...rows], 'type')).toEqual({ toll: 'toll' });
  });
});

describe('free text', () => {
  it.each([
    ['Fuel filter', 'service'],
    ['Parking fine', 'other'],
    ['Cambio de aceite', 'service'],
    ['Purchase of wipers', 'service'],
    ['Compra del coche', 'purchase'],
  ])('proposes for "%s" the type %s', async (text, expected) => {
    const proposals = await listProposals(
      ['Date,Description,Cost', `2024-01-05,${text},60`],
      'type',
    );

    expect(Object.values(proposals)).toEqual([expected]);
  });

  it('has one question for all rows without a type word', async () => {
    const { unresolvedQuestions } = await parseLines([
      'Date,Item,Cost',
      '2024-01-05,Roof box,250',
      '2024-01-06,Mats,25',
    ]);

    expect(unresolvedQuestions).toMatchObject([
      { isRemainder: true, rowCount: 2, samples: ['Roof box', 'Mats'] },
    ]);
  });

  it('takes the type of its header when it names a fuel part', async () => {
    expect(await parseEntries(['Date,Work done,Cost', '2024-01-05,Fuel gauge,80'])).toMatchObject([
      { type: 'service' },
    ]);
  });

  it('is asked about when it names another type on a row with litres', async () => {
    const { unresolvedQuestions } = await parseLines([
      'Date,Item,Litres,Cost',
      '2024-01-05,Gulf Oil,12,18',
    ]);

    expect(unresolvedQuestions).toMatchObject([{ subject: 'oil', hint: 'hasQuantity' }]);
  });

  it('keeps its type beside a quantity without a unit', async () => {
    expect(await parseEntries(['Date,Item,Quantity,Cost', '2024-01-05,Tyres,2,160'])).toMatchObject(
      [{ type: 'service' }],
    );
  });
});

describe('a note in a fuel log', () => {
  const LINES = ['Date,Litres,Cost,Note', '2024-01-05,40,60,'];

  it.each([55, 130])('gives the same type at an amount of %d', async (amount) => {
    const [, entry] = await parseEntries([...LINES, `2024-01-19,,${amount},Brake light`]);

    expect(entry?.type).toBe('service');
  });

  it('is asked about when it only mentions a type', async () => {
    const { unresolvedQuestions } = await parseLines([
      ...LINES,
      '2024-01-19,,55,Shell by the toll',
    ]);

    expect(unresolvedQuestions).toMatchObject([{ subject: 'toll', hint: 'mention' }]);
  });

  it.each(['2024-01-19,42,63,Oil change', '2024-01-19,,48,'])('leaves "%s" a fill', async (row) => {
    const [, entry] = await parseEntries([...LINES, row]);

    expect(entry?.type).toBe('fill');
  });
});

it('asks for the type when the file has only dates and amounts', async () => {
  expect(await listProposals(['Date,Amount', '2024-01-05,60'], 'type')).toEqual({ '': null });
});

it('reads an odometer with a remark as a reading', async () => {
  const { cars } = await parseLines(['Date,Odometer,Note', '2024-01-05,9000,Back from Wales']);

  expect(cars).toMatchObject([{ entries: [], readings: [{ odometer: 9000 }] }]);
});
