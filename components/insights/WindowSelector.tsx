import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { WINDOW_KINDS, type WindowKind } from '@/domain/insights/dateWindow';
import { AppText } from '../common/AppText';

interface WindowSelectorProps {
  value: WindowKind;
  onChange: (kind: WindowKind) => void;
}

export function WindowSelector({ value, onChange }: WindowSelectorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('insights.window.label')}
      className="flex-row flex-wrap rounded-[23px] border border-border bg-surface px-1"
    >
      {WINDOW_KINDS.map((kind) => (
        <Pressable
          key={kind}
          role="radio"
          aria-label={t(`insights.window.name.${kind}`)}
          aria-checked={kind === value}
          className="min-w-[50px] grow py-1 active:opacity-70"
          onPress={() => onChange(kind)}
        >
          <View
            className={`min-h-9 items-center justify-center rounded-field px-2 ${kind === value ? 'bg-primary' : 'bg-surface'}`}
          >
            <AppText
              variant="label"
              maxFontSizeMultiplier={1.5}
              color={kind === value ? 'onPrimary' : 'onSurfaceVariant'}
            >
              {t(`insights.window.shortName.${kind}`)}
            </AppText>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
