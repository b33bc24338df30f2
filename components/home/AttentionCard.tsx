import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AttentionItem } from '@/domain/home/attentionItem';
import { useSnoozeItem } from '@/hooks/home/useGlance';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { TextButton } from '../common/TextButton';
import { useAttentionContent } from '@/hooks/home/useAttentionContent';

interface AttentionCardProps {
  item: AttentionItem;
}

export function AttentionCard({ item }: AttentionCardProps): ReactNode {
  const { t } = useTranslation();
  const snoozeItem = useSnoozeItem();
  const { icon, tint, title, message, actionLabel, openFixScreen, secondAction } =
    useAttentionContent(item);
  return (
    <Card className="gap-3.5 p-[18px]">
      <View className="flex-row gap-3">
        <IconTile icon={icon} tint={tint} />
        <View className="flex-1 gap-0.5">
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {message}
          </AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <ActionButton
          size="small"
          label={actionLabel}
          className={secondAction ? 'grow' : 'min-w-[45%] grow'}
          onPress={openFixScreen}
        />
        {secondAction ? (
          <ActionButton
            size="small"
            variant="muted"
            label={secondAction.actionLabel}
            className="grow"
            onPress={secondAction.openFixScreen}
          />
        ) : null}
        {item.rule === 'documentExpired' || secondAction ? null : (
          <ActionButton
            size="small"
            variant="muted"
            label={t('home.snooze')}
            className="grow"
            onPress={() => snoozeItem(item)}
          />
        )}
      </View>
      {secondAction ? (
        <View className="-mb-3 -mt-2.5">
          <TextButton label={t('home.snooze')} onPress={() => snoozeItem(item)} />
        </View>
      ) : null}
    </Card>
  );
}
