import type { TFunction } from 'i18next';
import type { CarReport } from '@/domain/report/carReport';

interface ReportTitles {
  /** "Dacia Duster 2021". Falls back to the nickname for a car without a make or model. */
  carTitle: string;
  /** "Service history" or "Hand-back record". */
  kindTitle: string;
}

export function getReportTitles({ profile, handBack }: CarReport, t: TFunction): ReportTitles {
  const { name, make, model, year } = profile.car;
  const titleParts = make || model ? [make, model, year] : [name, year];
  return {
    carTitle: titleParts.filter(Boolean).join(' '),
    kindTitle: t(handBack ? 'report.handBackRecord' : 'report.serviceHistory'),
  };
}
