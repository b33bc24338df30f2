import type { ReactNode } from 'react';
import { QueryFallback, type QueryFallbackProps } from './QueryFallback';
import { ScreenContainer } from './ScreenContainer';
import { ScreenHeader } from './ScreenHeader';

interface PendingScreenProps extends QueryFallbackProps {
  title: string;
}

/** A stack screen whose query is loading or has failed. */
export function PendingScreen({ title, query, skeleton }: PendingScreenProps): ReactNode {
  return (
    <ScreenContainer
      header={<ScreenHeader title={title} backKind={skeleton === 'form' ? 'close' : 'back'} />}
    >
      <QueryFallback query={query} skeleton={skeleton} />
    </ScreenContainer>
  );
}
