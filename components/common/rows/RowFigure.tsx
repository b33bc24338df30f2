import type { ReactNode } from 'react';
import type { ColorName } from '@/constants/tokens';
import { AppText } from '../AppText';

interface RowFigureProps {
  value: string;
  unit: string;
  color?: ColorName;
  unitColor?: ColorName;
}

/** An italic figure followed by a small unit. */
export function RowFigure({
  value,
  unit,
  color,
  unitColor = 'onSurfaceVariant',
}: RowFigureProps): ReactNode {
  return (
    <AppText variant="rowFigure" color={color}>
      {value}
      <AppText variant="chip" color={unitColor} className="tracking-[0px]">{` ${unit}`}</AppText>
    </AppText>
  );
}
