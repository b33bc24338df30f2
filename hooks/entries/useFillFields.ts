import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useToday } from '@/context/TodayProvider';
import type { EntryFormSource } from '@/database/views/entryFormSource';
import type { Car } from '@/domain/cars/car';
import type { Entry, FillFuel } from '@/domain/entries/entry';
import { parseEntryForm, type AmountKind, type EntryFormValues } from '@/domain/entries/entryForm';
import { CAR_FUELS, getQuantityUnit } from '@/domain/entries/fillFuel';
import { getFillDefaults } from '@/domain/entries/recentFills';
import {
  findKnownPrice,
  isPriceConsistent,
  PRICE_FIELDS,
  type KnownPrice,
  type PriceValues,
} from '@/domain/entries/fillPricing';
import type { StationQuote } from '@/domain/fuel/stationQuote';
import { getQuantityDisplayUnit } from '@/domain/settings/displayUnits';
import { toDisplayQuantity, type QuantityDisplayUnit } from '@/domain/units';
import { hasMinorUnit } from '@/utils/numberFormat';
import { useSettings } from '../settings/useSettings';
import { useFormatters } from '../useFormatters';
import { getInitialFuel } from './entryFormValues';
import type { EntryForm } from './useEntryForm';

const DERIVED_QUANTITY_DECIMAL_COUNT = 2;

type DerivableField = 'amount' | 'quantity';

export interface FillFields {
  findPrice: (values: PriceValues) => KnownPrice | null;
  /** Like `parseEntryForm`, and sets `unitPrice` when a known price explains the amount. */
  parseValues: (values: EntryFormValues) => Omit<Entry, 'id'>;
  /** Stores typed text, and derives the other field from it when a price is known. */
  changeText: (field: DerivableField, text: string) => void;
  changeAmountKind: (amountKind: AmountKind) => void;
  changeFuel: (fuel: FillFuel) => void;
  /** Call it after the form's car changes. */
  adaptToCar: (car: Car) => void;
}

/** Keeps a fill's amount, quantity, price and fuel consistent. A typed value is never overwritten. */
export function useFillFields(
  form: EntryForm,
  { entry: storedEntry, recentFills, rememberedPrices }: EntryFormSource,
  station: StationQuote | undefined,
): FillFields {
  const today = useToday();
  const settings = useSettings();
  const { formatInputAmount, formatInputNumber } = useFormatters();
  const priceSources = { station, preferredGrade: settings.preferredFuel, rememberedPrices, today };
  const getDisplayUnit = (fuel: FillFuel): QuantityDisplayUnit =>
    getQuantityDisplayUnit(settings, getQuantityUnit(fuel));
  const findPrice: FillFields['findPrice'] = (values) =>
    findKnownPrice(values, getDisplayUnit(values.fuel), priceSources);

  function setText(field: DerivableField | 'unitPrice', text: string): void {
    if (form.getValues(field) === text) return;
    const shouldValidate = form.getFieldState(field).invalid;
    form.setValue(field, text, { shouldDirty: true, shouldValidate });
  }

  /** Returns empty text when the field cannot be derived from the other one. */
  function deriveText(field: DerivableField, values: EntryFormValues): string {
    const price = findPrice(values);
    if (!price || values.type !== 'fill' || values.amountKind !== 'paid') return '';
    const displayUnit = getDisplayUnit(values.fuel);
    const { amountCents, quantity } = parseEntryForm(values, displayUnit);
    if (field === 'amount') {
      const stepCents = hasMinorUnit(values.currency) ? 1 : 100;
      const derivedCents =
        quantity && Math.round((quantity * price.unitPrice * 100) / stepCents) * stepCents;
      return formatInputAmount(derivedCents, values.currency);
    }
    // A remembered price can be stale, and a quantity derived from it would distort the economy.
    if (!amountCents || price.origin === 'remembered') return '';
    const derivedQuantity = toDisplayQuantity(amountCents / 100 / price.unitPrice, displayUnit);
    return formatInputNumber(derivedQuantity, DERIVED_QUANTITY_DECIMAL_COUNT);
  }

  function deriveField(field: DerivableField): void {
    const values = form.getValues();
    if (values[field] !== '' && values.derivedField !== field) return;
    const text = deriveText(field, values);
    if (text === values[field]) return;
    setText(field, text);
    form.setValue('derivedField', text === '' ? null : field);
  }

  const rederiveField = useEffectEvent(() => {
    const { amount, quantity, derivedField } = form.getValues();
    if (derivedField) deriveField(derivedField);
    else if (amount !== '' || quantity !== '') deriveField(amount === '' ? 'amount' : 'quantity');
  });
  const priceInputs = useWatch({
    control: form.control,
    name: [...PRICE_FIELDS, 'type', 'amountKind'],
  });
  const priceInputKey = JSON.stringify(priceInputs);
  useEffect(() => rederiveField(), [priceInputKey]);

  function changeAmountKind(amountKind: AmountKind): void {
    form.setValue('amountKind', amountKind, { shouldDirty: true });
    form.clearErrors('amount');
  }

  function changeText(field: DerivableField, text: string): void {
    if (form.getValues('derivedField') === field) form.setValue('derivedField', null);
    if (field === 'amount' && form.getValues('amountKind') !== 'paid') changeAmountKind('paid');
    setText(field, text);
    deriveField(field === 'amount' ? 'quantity' : 'amount');
  }

  function changeFuel(fuel: FillFuel): void {
    if (fuel !== form.getValues('fuel')) setText('unitPrice', '');
    form.setValue('fuel', fuel, { shouldDirty: true });
    if (storedEntry) return;
    const defaults = getFillDefaults(recentFills, form.getValues('carId'), fuel);
    for (const field of ['fullTank', 'chargingLocation'] as const) {
      if (!form.getFieldState(field).isTouched) form.setValue(field, defaults[field]);
    }
  }

  function adaptToCar(car: Car): void {
    const { fuel, quantity } = form.getValues();
    const carFuels = CAR_FUELS[car.fuelType];
    const preferredFuel =
      storedEntry && carFuels.includes(fuel) ? fuel : getInitialFuel(car, recentFills, station);
    const sameUnitFuel = [preferredFuel, ...carFuels].find(
      (carFuel) => getQuantityUnit(carFuel) === getQuantityUnit(fuel),
    );
    if (quantity !== '' && sameUnitFuel) return changeFuel(sameUnitFuel);
    changeFuel(preferredFuel);
    setText('quantity', '');
  }

  function parseValues(values: EntryFormValues): Omit<Entry, 'id'> {
    const displayUnit = getDisplayUnit(values.fuel);
    const entry = parseEntryForm(values, displayUnit);
    const price = findPrice(values);
    const isPriceStated = price !== null && isPriceConsistent(entry, price.unitPrice, displayUnit);
    // A stored `unitPrice` makes the next edit of a charge derive its amount again.
    const isTypedCharge = entry.chargingLocation !== null && values.derivedField !== 'amount';
    return { ...entry, unitPrice: isPriceStated && !isTypedCharge ? price.unitPrice : null };
  }

  return { findPrice, parseValues, changeText, changeAmountKind, changeFuel, adaptToCar };
}
