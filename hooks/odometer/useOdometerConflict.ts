import type { ErrorOption } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OdometerConflictError } from '@/domain/odometer/odometerCheck';
import { TRANSLATED_ERROR_TYPE } from '../forms/useFieldErrorText';
import { useFormatters } from '../useFormatters';

interface OdometerForm {
  setError: (name: 'odometer', error: ErrorOption, options: { shouldFocus: boolean }) => void;
}

/**
 * Returns a rejection handler that shows an `OdometerConflictError` under the form's `odometer`
 * field, and rethrows any other error. `ConflictingRowLink` reads the row from the error's `types`.
 */
export function useOdometerConflict(form: OdometerForm): (error: unknown) => void {
  const { t } = useTranslation();
  const { formatCalendarDate, formatDistance } = useFormatters();

  function createFieldError({ kind, comparison }: OdometerConflictError): ErrorOption {
    const { unit, otherPoint } = comparison;
    const detail = t('odometer.valueOnDate', {
      distance: formatDistance(otherPoint.odometer, unit),
      date: formatCalendarDate(otherPoint.date),
    });
    const type = TRANSLATED_ERROR_TYPE;
    if (otherPoint.source === 'termStart') {
      return { type, message: `${t('carEditor.odometerBelowStart')}\n${detail}` };
    }
    const { id, carId, source } = otherPoint;
    return { type, message: `${t(`odometer.${kind}`)}\n${detail}`, types: { id, carId, source } };
  }

  return (error) => {
    if (!(error instanceof OdometerConflictError)) throw error;
    form.setError('odometer', createFieldError(error), { shouldFocus: true });
  };
}
