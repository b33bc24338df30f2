import { updateCar } from '@/database/cars';
import { selectOutcomes, updateOutcome } from '@/database/outcomes';
import { findBuyOut } from '@/domain/outcomes/outcome';
import { getToday, type AppContext } from '../appContext';

/** The amounts that are edited on their own, because nothing but the car's cost depends on them. */
export type CarAmountField = 'estimatedValue' | 'buyOut';

/** A null `amountCents` deletes the amount. */
export function saveCarAmount(
  context: AppContext,
  carId: string,
  field: CarAmountField,
  amountCents: number | null,
): void {
  const { database } = context;
  if (field === 'estimatedValue') {
    const estimatedValueDate = amountCents === null ? null : getToday(context);
    return updateCar(database, carId, { estimatedValueCents: amountCents, estimatedValueDate });
  }
  const purchase = findBuyOut(selectOutcomes(database, carId));
  if (!purchase) throw new Error(`No outcome of kind bought for carId: ${carId}`);
  updateOutcome(database, purchase.id, { priceCents: amountCents });
}
