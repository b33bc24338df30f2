import type { ErrorOption } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import { useDialog } from '@/context/DialogProvider';
import { isBelowStartOdometer } from '@/domain/allowance/allowanceStatus';
import type { CarProfile } from '@/domain/cars/car';
import type { OdometerConflict } from '@/domain/odometer/odometer';
import type { DistanceUnit } from '@/domain/units';
import {
  detectOdometerConflict,
  findJumpOrigin,
  type CandidatePoint,
} from '@/operations/odometer/checkOdometer';
import { TRANSLATED_ERROR_TYPE } from '../forms/useFieldErrorText';
import { useFormatters } from '../useFormatters';

interface OdometerForm {
  setError: (name: 'odometer', error: ErrorOption, options: { shouldFocus: boolean }) => void;
}

interface OdometerCheck {
  /** Shows `conflict` under the form's `odometer` field. */
  showConflict: (conflict: OdometerConflict, unit: DistanceUnit) => void;
  /** Resolves to false when `point` conflicts, or when the user does not confirm a large jump. */
  confirmPoint: (point: CandidatePoint, profile: CarProfile) => Promise<boolean>;
}

export function useOdometerCheck(form: OdometerForm): OdometerCheck {
  const { t } = useTranslation();
  const { database } = useAppContext();
  const showDialog = useDialog();
  const { formatCalendarDate, formatDistance } = useFormatters();

  function showConflict({ kind, conflictingPoint }: OdometerConflict, unit: DistanceUnit): void {
    const detail = t('odometer.valueOnDate', {
      distance: formatDistance(conflictingPoint.odometer, unit),
      date: formatCalendarDate(conflictingPoint.date),
    });
    const message = [t(`odometer.${kind}`), detail, t('odometer.conflictHint')].join('\n');
    form.setError('odometer', { type: TRANSLATED_ERROR_TYPE, message }, { shouldFocus: true });
  }

  async function confirmPoint(point: CandidatePoint, profile: CarProfile): Promise<boolean> {
    const { unit } = profile.car;
    const conflict = detectOdometerConflict(database, point);
    if (conflict) {
      showConflict(conflict, unit);
      return false;
    }
    if (isBelowStartOdometer(profile, point)) {
      form.setError('odometer', { message: 'carEditor.odometerBelowStart' }, { shouldFocus: true });
      return false;
    }
    const origin = findJumpOrigin(database, point);
    if (!origin) return true;
    const choice = await showDialog({
      icon: 'speedometer',
      title: t('odometer.jumpTitle', { distance: formatDistance(point.odometer, unit) }),
      message: t('odometer.jumpMessage', {
        distance: formatDistance(point.odometer - origin.odometer, unit),
        date: formatCalendarDate(origin.date),
      }),
      actions: [{ value: 'confirm', label: t('odometer.jumpConfirm') }],
      cancelLabel: t('odometer.jumpCancel'),
    });
    return choice === 'confirm';
  }

  return { showConflict, confirmPoint };
}
