import type { ReactNode } from 'react';
import { DeferredContent } from '../DeferredContent';
import { QueryFallback, type QueryFallbackProps } from './QueryFallback';
import { ScreenContainer } from './ScreenContainer';
import { ScreenHeader } from './ScreenHeader';

interface PendingScreenProps extends QueryFallbackProps {
  title: string;
}

/** A stack screen whose query is loading or has failed. Deferred, so a fast query skips it. */
export function PendingScreen({ title, query, skeleton }: PendingScreenProps): ReactNode {
  return (
    <DeferredContent>
      <ScreenContainer
        header={<ScreenHeader title={title} backKind={skeleton === 'form' ? 'close' : 'back'} />}
      >
        <QueryFallback query={query} skeleton={skeleton} />
      </ScreenContainer>
    </DeferredContent>
  );
}
