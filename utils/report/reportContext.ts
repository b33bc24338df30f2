import type { TFunction } from 'i18next';
import type { CarReport, ReportOptions } from '@/domain/report/carReport';
import type { PageLayout } from '@/domain/report/pageLayout';
import type { DateFormatters } from '../dateFormat';
import type { NumberFormatters } from '../numberFormat';

export interface ReportInput {
  report: CarReport;
  options: ReportOptions;
  layout: PageLayout;
  languageTag: string;
  /** Selects the regional English terms. */
  countryCode: string | null;
  /** The data URI of each photo to print, by its stored path. */
  photoUris: Map<string, string>;
}

/** The first parameter of each function that renders a part of the report. */
export interface ReportContext extends ReportInput, NumberFormatters, DateFormatters {
  t: TFunction;
  /** Always includes the year. */
  formatDate: (date: string) => string;
}
