import type { ParseKeys } from 'i18next';
import { boolean, object, string, type InferType, type ObjectSchema, type StringSchema } from 'yup';
import type { CalendarDate } from '../calendarDate';
import { CAP_PERIODS, FUEL_TYPES, getLatestModelYear, OWNERSHIP_TYPES } from './car';
import { MAX_CAR_NAME_LENGTH, MAX_PLATE_LENGTH } from '../limits';
import { parseWholeNumber } from '../numberInput';
import { DISTANCE_UNITS, type DistanceUnit } from '../units';
import { isVin } from './vin';
import { getCarFormSections, type CarFormSections, type ContractOptions } from './carFormSections';
import {
  groupedAmountField,
  createOptionalField,
  createRequiredField,
  priceField,
  validateDistance,
  validateGroupedAmount,
  validatePositiveDistance,
  type TextValidator,
} from '../formFields';
import { odometerField } from '../odometer/odometerForm';
import { termRateFields } from '../contracts/termRatesForm';
import { BODY_STYLES, PAINTS } from './carPicture';

const CONTRACT_OPTION_NAMES: (keyof ContractOptions)[] = [
  'ownership',
  'hasNoLimit',
  'renewsMonthly',
  'hasFinanceCap',
  'repeatsPayment',
];

const validateName: TextValidator = (text) =>
  text.length > MAX_CAR_NAME_LENGTH ? 'carEditor.nameTooLong' : null;
const validateYear: TextValidator = (text) =>
  /^(19|20)\d\d$/.test(text) ? null : 'carEditor.yearInvalid';
const validatePlate: TextValidator = (text) =>
  text.length > MAX_PLATE_LENGTH ? 'carEditor.plateTooLong' : null;
const validateVin: TextValidator = (text) => (isVin(text) ? null : 'carEditor.vinInvalid');

/** Applies `schema` only while `section` is shown, so that a hidden field never blocks a save. */
function restrictToSection(
  section: keyof CarFormSections,
  schema: StringSchema<string>,
  hiddenSchema = string().defined(),
): StringSchema<string> {
  return string()
    .defined()
    .when(CONTRACT_OPTION_NAMES, (_values, _schema, { parent }) =>
      getCarFormSections(parent as ContractOptions)[section] ? schema : hiddenSchema,
    );
}

const dateField = string().required('validation.dateRequired' satisfies ParseKeys);

const termEndField = dateField.test(
  'after-start',
  'carEditor.endNotAfterStart' satisfies ParseKeys,
  (termEnd, { parent }) => termEnd === '' || termEnd > (parent as { termStart: string }).termStart,
);

const firstPaymentField = dateField.test(
  'not-after-end',
  'carEditor.firstPaymentAfterEnd' satisfies ParseKeys,
  (date, { parent }) => {
    const { financeEnd } = parent as { financeEnd: string };
    return financeEnd === '' || date <= financeEnd;
  },
);

/** Without its date, a price cannot be divided by the time that it covers. */
const purchaseDateField = string()
  .defined()
  .test(
    'set-with-price',
    'validation.dateRequired' satisfies ParseKeys,
    (date, { parent }) => date !== '' || (parent as { purchasePrice: string }).purchasePrice === '',
  );

export const carFormSchema = object({
  name: createRequiredField(validateName, 'carEditor.nameRequired'),
  make: createOptionalField(validateName),
  model: createOptionalField(validateName),
  year: createOptionalField(validateYear),
  vin: createOptionalField(validateVin),
  plate: createOptionalField(validatePlate),
  bodyStyle: string().oneOf(BODY_STYLES).nullable().defined(),
  paint: string().oneOf(PAINTS).nullable().defined(),
  photoPath: string().nullable().defined(),
  fuelType: string().oneOf(FUEL_TYPES).required(),
  unit: string().oneOf(DISTANCE_UNITS).required(),
  odometer: odometerField,
  ownership: string().oneOf(OWNERSHIP_TYPES).required(),
  hasNoLimit: boolean().required(),
  renewsMonthly: boolean().required(),
  hasFinanceCap: boolean().required(),
  repeatsPayment: boolean().required(),
  termStart: restrictToSection('term', dateField),
  termEnd: restrictToSection('termEnd', termEndField),
  cap: restrictToSection(
    'cap',
    createRequiredField(validatePositiveDistance, 'carEditor.capRequired'),
  ),
  capPeriod: string().oneOf(CAP_PERIODS).required(),
  startOdometer: restrictToSection('cap', odometerField),
  excessRate: restrictToSection('cap', termRateFields.excessRate),
  refundRate: restrictToSection('cap', termRateFields.refundRate),
  toleranceDistance: restrictToSection('cap', termRateFields.toleranceDistance),
  financeEnd: string().defined(),
  monthlyPayment: restrictToSection(
    'repeatingPayment',
    groupedAmountField,
    restrictToSection('payment', createOptionalField(validateGroupedAmount)),
  ),
  firstPaymentDate: restrictToSection('firstPayment', firstPaymentField),
  currency: string().required(),
  deposit: restrictToSection('payment', priceField),
  finalPayment: restrictToSection('finalPayment', priceField),
  purchasePrice: restrictToSection('purchase', priceField),
  purchaseCurrency: string().required(),
  purchaseDate: restrictToSection('purchase', purchaseDateField),
  purchaseOdometer: restrictToSection('purchase', createOptionalField(validateDistance)),
});

export type CarFormValues = InferType<typeof carFormSchema>;

function isAtOrAboveStart(values: CarFormValues): boolean {
  const odometer = parseWholeNumber(values.odometer);
  const startOdometer = parseWholeNumber(values.startOdometer);
  if (!getCarFormSections(values).cap || odometer === null || startOdometer === null) return true;
  return odometer >= startOdometer;
}

/** Adds the rules that depend on the date and on the stored car. `storedUnit` is null without one. */
export function createCarEditorSchema(
  today: CalendarDate,
  storedUnit: DistanceUnit | null,
): ObjectSchema<CarFormValues> {
  // With a new unit, two distances may be in different units until the save converts them.
  const hasNewUnit = ({ unit }: CarFormValues): boolean =>
    storedUnit !== null && unit !== storedUnit;
  const purchaseOdometerField = createOptionalField(validateDistance).test(
    'not-above-odometer',
    'carEditor.startAboveOdometer' satisfies ParseKeys,
    (text, { parent }) => {
      const values = parent as CarFormValues;
      const odometer = parseWholeNumber(values.odometer) ?? Infinity;
      return hasNewUnit(values) || (parseWholeNumber(text) ?? 0) <= odometer;
    },
  );
  return carFormSchema.shape({
    purchaseOdometer: restrictToSection('purchase', purchaseOdometerField),
    year: createOptionalField((text) =>
      Number(text) > getLatestModelYear(today) ? 'carEditor.yearInFuture' : validateYear(text),
    ),
    odometer: odometerField.test(
      'at-or-above-start',
      'carEditor.odometerBelowStart' satisfies ParseKeys,
      (_text, { parent }) => {
        const values = parent as CarFormValues;
        return hasNewUnit(values) || isAtOrAboveStart(values);
      },
    ),
  });
}
