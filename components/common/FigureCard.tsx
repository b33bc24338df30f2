import type { PropsWithChildren, ReactNode } from 'react';
import { AppText } from '../common/AppText';
import { GradientCard } from '../common/GradientCard';
import { GradientCardFooter } from '../common/GradientCardFooter';
import { GradientCardHeader } from '../common/GradientCardHeader';
import { MainFigure } from '../common/MainFigure';
import { StatusChip } from '../common/StatusChip';

interface FigureCardProps extends PropsWithChildren {
  overline: string;
  /** Shown in a green chip. */
  successLabel?: string;
  figure: string;
  figureSuffix?: string;
  fileName?: string;
  message: string;
}

/** The card at the top of an export or import step. The children follow the figure. */
export function FigureCard({
  overline,
  successLabel,
  figure,
  figureSuffix,
  fileName,
  message,
  children,
}: FigureCardProps): ReactNode {
  return (
    <GradientCard>
      <GradientCardHeader overline={overline}>
        {successLabel ? <StatusChip tone="ahead" icon="checkmark" label={successLabel} /> : null}
      </GradientCardHeader>
      <MainFigure value={figure} suffix={figureSuffix} color="accent" />
      {fileName ? (
        <AppText variant="label" color="onGradient" numberOfLines={2}>
          {fileName}
        </AppText>
      ) : null}
      {children}
      <GradientCardFooter>
        <AppText variant="caption" color="onGradientVariant" className="flex-1">
          {message}
        </AppText>
      </GradientCardFooter>
    </GradientCard>
  );
}
