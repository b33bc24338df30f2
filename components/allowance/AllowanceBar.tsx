import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FIXED_COLORS } from '@/constants/tokens';
import type { AllowanceStatus } from '@/domain/allowance/allowanceStatus';
import { getGaugeRatios } from './gaugeGeometry';

interface AllowanceBarProps {
  status: AllowanceStatus;
}

/** The gauge as a straight bar. */
export function AllowanceBar({ status }: AllowanceBarProps): ReactNode {
  const { lowerRatio, upperRatio, balanceColor } = getGaugeRatios(status);
  return (
    <View aria-hidden className="h-2 rounded-full bg-surfaceMuted">
      <View
        className="absolute h-2 rounded-full"
        style={{ width: `${upperRatio * 100}%`, backgroundColor: FIXED_COLORS[balanceColor] }}
      />
      <View className="h-2 rounded-full bg-accent" style={{ width: `${lowerRatio * 100}%` }} />
    </View>
  );
}
