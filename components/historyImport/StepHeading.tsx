import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { STEP_NAMES, type StepName } from './importSteps';

interface StepProgressProps {
  step: StepName;
}

export function StepProgress({ step }: StepProgressProps): ReactNode {
  const { t } = useTranslation();
  const number = STEP_NAMES.indexOf(step) + 1;
  return (
    <View
      accessible
      role="img"
      aria-label={t('historyImport.step', { number, total: STEP_NAMES.length })}
      className="flex-row gap-1.5"
    >
      {STEP_NAMES.map((name, index) => (
        <View
          key={name}
          className={`h-1.5 flex-1 rounded-full ${index < number ? 'bg-accent' : 'bg-border'}`}
        />
      ))}
    </View>
  );
}

interface StepHeadingProps extends StepProgressProps {
  title: string;
  message: string;
}

export function StepHeading({ step, title, message }: StepHeadingProps): ReactNode {
  return (
    <>
      <StepProgress step={step} />
      <View className="px-1">
        <AppText role="heading" variant="stepTitle">
          {title}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {message}
        </AppText>
      </View>
    </>
  );
}
