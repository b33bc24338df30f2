import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OUTCOME_ICONS, type IconName } from '@/constants/icons';
import type { MilestoneKind } from '@/domain/story/milestone';
import type { MilestoneItem } from '@/domain/story/story';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const MILESTONE_ICONS: Record<MilestoneKind, IconName> = {
  ...OUTCOME_ICONS,
  distance: 'flag',
  termHalf: 'hourglass',
  termEnd: 'calendar',
  paidOff: 'ribbon',
  added: 'car-sport',
};

interface MilestoneRowProps {
  item: MilestoneItem;
  caption: string;
}

export function MilestoneRow({ item, caption }: MilestoneRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { isCompact } = useLayoutMetrics();
  const { kind, distance } = item.record;
  const { ownership, unit } = item.car;

  function getLabel(): string {
    if (distance !== null) {
      return t('story.milestones.distance', { distance: formatDistance(distance, unit) });
    }
    const isTermMilestone = kind === 'termHalf' || kind === 'termEnd';
    const isRented = ownership === 'leased' || ownership === 'subscription';
    if (isTermMilestone && isRented) return t(`story.milestones.${ownership}.${kind}`);
    return t(`story.milestones.${kind}`);
  }

  const tileClasses = isCompact ? 'h-9 w-9 rounded-[13px]' : 'h-[42px] w-[42px] rounded-[15px]';
  return (
    <View accessible className="flex-row items-center gap-3 py-3">
      <View className={`items-center justify-center bg-primary ${tileClasses}`}>
        <Icon name={MILESTONE_ICONS[kind]} color="onPrimary" />
      </View>
      <View className="flex-1">
        <AppText variant="smallFigure">{getLabel()}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {caption}
        </AppText>
      </View>
    </View>
  );
}
