import { requireCarProfile } from '@/database/cars';
import type { CarProfile } from '@/domain/cars/car';
import { createCarEditorSchema, type CarFormValues } from '@/domain/cars/carFormSchema';
import { listDroppedValues } from '@/domain/cars/droppedValues';
import { parseCarForm } from '@/domain/cars/parseCarForm';
import { LEASED_CAR_VALUES, OWNED_CAR_VALUES } from '@/tests/support/carFormValues';
import { saveCarForm } from '@/tests/support/series';
import { createTestContext, type TestContext } from '@/tests/support/testContext';

const VALUES: CarFormValues = {
  ...OWNED_CAR_VALUES,
  purchasePrice: '15,900',
  purchaseDate: '2023-01-08',
  purchaseOdometer: '5000',
};

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext();
  carId = saveCarForm(context, VALUES);
});

function selectProfile(): CarProfile {
  return requireCarProfile(context.database, carId);
}

it('stores a price that was typed with grouped thousands', () => {
  expect(selectProfile().car).toMatchObject({
    purchasePriceCents: 1_590_000,
    purchaseCurrency: 'EUR',
  });
});

it('stores the deposit and final payment of a contract', () => {
  saveCarForm(
    context,
    { ...LEASED_CAR_VALUES, deposit: '3600', finalPayment: '11,800' },
    { carId },
  );

  expect(selectProfile().car).toMatchObject({
    depositCents: 360_000,
    finalPaymentCents: 1_180_000,
  });
});

it('converts the odometer at purchase once with the unit', () => {
  saveCarForm(context, { ...VALUES, unit: 'mi' }, { carId, convertsDistances: true });

  expect(selectProfile().car.purchaseOdometer).toBe(3_107);
});

it('lists the purchase among the values that a borrowed car drops', () => {
  const droppedValues = listDroppedValues(
    parseCarForm({ ...VALUES, ownership: 'borrowed' }),
    selectProfile(),
  );

  expect(droppedValues.map(({ value }) => value)).toEqual([1_590_000, 5_000, '2023-01-08']);
});

it('deletes the purchase of a car that becomes borrowed', () => {
  saveCarForm(context, { ...VALUES, ownership: 'borrowed' }, { carId });

  expect(selectProfile().car).toMatchObject({ purchasePriceCents: null, purchaseDate: null });
});

it('refuses a purchase date in the future', () => {
  expect(() => saveCarForm(context, { ...VALUES, purchaseDate: '2027-01-09' }, { carId })).toThrow(
    'outside the range',
  );
});

it('accepts a price of 0', () => {
  const schema = createCarEditorSchema('2027-01-08', 'km');

  expect(schema.isValidSync({ ...VALUES, purchasePrice: '0' })).toBe(true);
});

it.each([
  ['purchaseDate', '', 'validation.dateRequired'],
  ['purchaseOdometer', '9000', 'carEditor.startAboveOdometer'],
])('rejects the %s "%s" with %s', (field, text, expectedError) => {
  const schema = createCarEditorSchema('2027-01-08', 'km');

  expect(() => schema.validateSync({ ...VALUES, [field]: text })).toThrow(expectedError);
});
