import { useTranslation } from 'react-i18next';
import { useDialog } from '@/context/DialogProvider';
import type { Car } from '@/domain/cars/car';
import type { OdometerMismatch } from '@/domain/historyImport/odometerOrder';
import { preventLineBreaks } from '@/utils/text';
import { useFormatters } from '../useFormatters';

type MismatchOutcome = 'withoutReadings' | 'withReadings';

/** The returned function resolves to null when the user cancels. */
export function useMismatchDialog(): (
  car: Car,
  mismatch: OdometerMismatch,
) => Promise<MismatchOutcome | null> {
  const { t } = useTranslation();
  const showDialog = useDialog();
  const { formatCalendarDate, formatDistance } = useFormatters();
  return (car, { importedPoint, storedPoint }) =>
    showDialog<MismatchOutcome>({
      icon: 'speedometer',
      title: t('historyImport.mismatch.title'),
      message: t('historyImport.mismatch.message', {
        car: car.name,
        fileReading: formatDistance(importedPoint.odometer, car.unit),
        fileDate: preventLineBreaks(formatCalendarDate(importedPoint.date, 'dayMonthYear')),
        carReading: formatDistance(storedPoint.odometer, car.unit),
        carDate: preventLineBreaks(formatCalendarDate(storedPoint.date, 'dayMonthYear')),
      }),
      actions: [
        { value: 'withoutReadings', label: t('historyImport.mismatch.withoutReadings') },
        {
          value: 'withReadings',
          label: t('historyImport.mismatch.withReadings'),
          isDestructive: true,
        },
      ],
      cancelLabel: t('historyImport.mismatch.otherCar'),
    });
}
