import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorState, type ErrorStateProps } from '@/components/common/screens/ErrorState';
import { ScreenContainer } from '@/components/common/screens/ScreenContainer';

export interface FailureScreenProps extends Pick<ErrorStateProps, 'error' | 'onRetry'> {
  kind: 'newerDatabase' | 'storageFull' | 'crash';
}

/** Replaces the whole app with the cause of a failure and a retry. */
export function FailureScreen({ kind, error, onRetry }: FailureScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenContainer header={null}>
      <View className="grow justify-center">
        <ErrorState
          title={t(`errors.${kind}Title`)}
          message={t(`errors.${kind}Message`)}
          error={error}
          onRetry={onRetry}
        />
      </View>
    </ScreenContainer>
  );
}
