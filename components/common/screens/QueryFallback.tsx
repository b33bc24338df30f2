import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RecoveryButton } from '../../recovery/RecoveryButton';
import { Card } from '../Card';
import { ErrorState } from './ErrorState';
import { SkeletonBlock } from '../SkeletonBlock';
import { SkeletonRows } from '../rows/SkeletonRows';

const SKELETONS = {
  list: (
    <>
      <SkeletonBlock className="mt-1 h-4 w-32 rounded-full" />
      <SkeletonRows rowCount={3} />
      <SkeletonBlock className="mt-1 h-4 w-24 rounded-full" />
      <SkeletonRows rowCount={2} />
    </>
  ),
  detail: (
    <>
      <SkeletonBlock className="h-48 rounded-gradient" />
      <SkeletonRows rowCount={3} />
    </>
  ),
  form: (
    <>
      <SkeletonBlock className="h-[60px] rounded-field" />
      <SkeletonBlock className="h-[60px] rounded-field" />
      <SkeletonRows rowCount={2} />
    </>
  ),
  cards: [0, 1, 2].map((index) => (
    <Card key={index} className="gap-3 p-[18px]">
      <SkeletonBlock className="h-4 w-2/5 rounded-full" />
      <SkeletonBlock className="h-3 w-3/5 rounded-full" />
      <SkeletonBlock className="h-14 rounded-field" />
    </Card>
  )),
};

export interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'isError' | 'error'> & { refetch: () => Promise<unknown> };
  skeleton: keyof typeof SKELETONS;
}

/** Renders a query that has not succeeded: its error with a retry, or a skeleton. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  if (query.isError)
    return (
      <ErrorState error={query.error} onRetry={() => void query.refetch()}>
        <RecoveryButton error={query.error} />
      </ErrorState>
    );
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {SKELETONS[skeleton]}
    </View>
  );
}
