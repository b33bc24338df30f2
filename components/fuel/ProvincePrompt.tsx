import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PROVINCE_OPTIONS, useSelectProvince } from '@/hooks/fuel/useProvinceSetting';
import { useUpdateSettings } from '@/hooks/settings/useSettings';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/rows/ListRow';
import { OptionPicker } from '../common/overlays/OptionPicker';

export function ProvincePrompt(): ReactNode {
  const { t } = useTranslation();
  const selectProvince = useSelectProvince();
  const updateSettings = useUpdateSettings();
  return (
    <Card className="flex-row items-center py-1.5 pl-[18px] pr-1.5">
      <View className="flex-1">
        <OptionPicker
          title={t('region.province')}
          options={PROVINCE_OPTIONS}
          value={null}
          onSelect={selectProvince}
        >
          {(openSheet) => (
            <ListRow
              icon="fuel-pump"
              tint="gold"
              title={t('fuel.promptTitle')}
              subtitle={t('fuel.promptMessage')}
              accessory={null}
              onPress={openSheet}
            />
          )}
        </OptionPicker>
      </View>
      <IconButton
        variant="plain"
        icon="close"
        label={t('fuel.dismissPrompt')}
        onPress={() => updateSettings({ isProvinceInvitationDismissed: true })}
      />
    </Card>
  );
}
