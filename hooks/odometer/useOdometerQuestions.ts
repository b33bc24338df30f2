import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import type { SaveQuestion } from '@/context/DialogProvider';
import type { CarDraft, CarProfile } from '@/domain/cars/car';
import type { Entry } from '@/domain/entries/entry';
import type { StoredPoint } from '@/domain/odometer/odometer';
import type {
  OdometerAnomaly,
  OdometerAnswer,
  ReadingCheck,
} from '@/domain/odometer/odometerCheck';
import { checkCarOdometer } from '@/operations/odometer/carOdometer';
import { checkEntryOdometer } from '@/operations/odometer/checkOdometer';
import { checkReading, type ReadingDraft } from '@/operations/odometer/saveReading';
import { useFormatters } from '../useFormatters';

type AnomalyQuestion = SaveQuestion<OdometerAnswer>;

type ReadingQuestions = Record<'odometer', AnomalyQuestion | null> &
  Record<'replacedReading', SaveQuestion<'replace'> | null>;

/** Each `create` function throws `OdometerConflictError` for a value that cannot be saved. */
interface OdometerQuestions {
  createEntryQuestion: (entry: Omit<Entry, 'id'> & { id?: string }) => AnomalyQuestion | null;
  createReadingQuestions: (profile: CarProfile, draft: ReadingDraft) => ReadingQuestions;
  createCarQuestions: (storedProfile: CarProfile | null, draft: CarDraft) => ReadingQuestions;
  describeReadingCheck: (check: ReadingCheck | null) => ReadingQuestions;
}

/** Creates the questions about an odometer value that a form passes to `useSaveQuestions`. */
export function useOdometerQuestions(): OdometerQuestions {
  const { t } = useTranslation();
  const context = useAppContext();
  const { formatCalendarDate, formatDistance } = useFormatters();

  function describeAnomaly(
    { kind, unit, point, otherPoint }: OdometerAnomaly,
    source: StoredPoint['source'],
  ): AnomalyQuestion {
    const values = {
      distance: formatDistance(point.odometer, unit),
      date: formatCalendarDate(point.date),
      other: formatDistance(otherPoint.odometer, unit),
      otherDate: formatCalendarDate(otherPoint.date),
      difference: formatDistance(Math.abs(point.odometer - otherPoint.odometer), unit),
    };
    if (kind === 'outOfOrder') {
      return {
        icon: 'speedometer',
        title: t('odometer.outOfOrderTitle', values),
        message: t('odometer.outOfOrderMessage', values),
        actions: [{ value: 'confirm', label: t('odometer.useValue', values) }],
        cancelLabel: t('odometer.keepOther', values),
      };
    }
    const discardKeys = {
      entry: 'odometer.removeOther',
      reading: source === 'reading' ? 'odometer.replaceOther' : 'odometer.ignoreOther',
    } as const;
    const actions: AnomalyQuestion['actions'] = [
      { value: 'confirm', label: t('odometer.keepBoth') },
    ];
    if (otherPoint.source !== 'termStart') {
      actions.push({
        value: 'discardOther',
        label: t(discardKeys[otherPoint.source], values),
        isDestructive: otherPoint.source === 'entry',
      });
    }
    const messageName = otherPoint.source === 'termStart' ? 'termStart' : kind;
    return {
      icon: 'speedometer',
      title: t('odometer.anomalyTitle', values),
      message: t(`odometer.anomalyMessages.${messageName}`, values),
      actions,
      cancelLabel: t('odometer.correctValue'),
    };
  }

  function describeReplacement({
    unit,
    point,
    replacedPoints,
  }: ReadingCheck): SaveQuestion<'replace'> | null {
    const [first, second] = replacedPoints.map(({ odometer }) => formatDistance(odometer, unit));
    if (!first) return null;
    const distance = formatDistance(point.odometer, unit);
    const count = replacedPoints.length;
    return {
      icon: 'swap-horizontal',
      title: t('odometer.replaceTitle', { date: formatCalendarDate(point.date) }),
      message: t('odometer.replaceMessage', { count, first, second, distance }),
      actions: [{ value: 'replace', label: t('odometer.useValue', { distance }) }],
      cancelLabel: t('odometer.correctValue'),
    };
  }

  function describeReadingCheck(check: ReadingCheck | null): ReadingQuestions {
    return {
      odometer: check?.anomaly ? describeAnomaly(check.anomaly, 'reading') : null,
      replacedReading: check && describeReplacement(check),
    };
  }

  return {
    describeReadingCheck,
    createEntryQuestion(entry) {
      const anomaly = checkEntryOdometer(context, entry);
      return anomaly && describeAnomaly(anomaly, 'entry');
    },
    createReadingQuestions: (profile, draft) =>
      describeReadingCheck(checkReading(context, profile, draft)),
    createCarQuestions: (storedProfile, draft) =>
      describeReadingCheck(checkCarOdometer(context, storedProfile, draft)),
  };
}
