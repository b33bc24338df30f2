import { calculateAmountTicks, calculateEconomyTicks } from './valueTicks';

it.each([
  { amounts: [52, 262], ticks: [0, 150, 300] },
  { amounts: [300], ticks: [0, 150, 300] },
  { amounts: [0.163], ticks: [0, 0.1, 0.2] },
  { amounts: [0], ticks: [0, 0.1, 0.2] },
  { amounts: [1_234_567.89], ticks: [0, 800_000, 1_600_000] },
])('puts the amounts $amounts on the axis $ticks', ({ amounts, ticks }) => {
  expect(calculateAmountTicks(amounts)).toEqual(ticks);
});

it.each([
  { economies: [6], ticks: [5.5, 6, 6.5] },
  { economies: [4.4, 6.4], ticks: [4, 6, 8] },
  { economies: [35.6, 44], ticks: [35, 40, 45] },
  { economies: [5, 900], ticks: [0, 500, 1_000] },
])('puts the economies $economies on the axis $ticks', ({ economies, ticks }) => {
  expect(calculateEconomyTicks(economies)).toEqual(ticks);
});
