import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import { useAppContext } from '@/context/AppContextProvider';
import { useLanguageTag } from '@/context/LocaleProvider';
import type { ReportOptions } from '@/domain/report/carReport';
import { discardFiles } from '@/operations/fileCleanup';
import { createReportPdf, type ReportPdf } from '@/operations/report/createReportPdf';

/** Prints again when `options` change, and deletes each PDF once it is no longer shown. */
export function useReportPdf(carId: string, options: ReportOptions): UseQueryResult<ReportPdf> {
  const context = useAppContext();
  const query = useQuery({
    queryKey: ['report', useId(), useLanguageTag(), carId, options],
    queryFn: ({ signal }) => createReportPdf(context, carId, options, signal),
    gcTime: 0,
  });
  const path = query.data?.file.path;
  useEffect(() => {
    if (path) return () => void discardFiles(context, [path]);
  }, [context, path]);
  return query;
}
