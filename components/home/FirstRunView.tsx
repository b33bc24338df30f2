import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useForeignSnapshotPaths } from '@/hooks/snapshot/useForeignSnapshots';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ListRow } from '../common/rows/ListRow';
import { OptionPicker } from '../common/overlays/OptionPicker';
import { TextButton } from '../common/TextButton';
import { ForeignSnapshotCard } from '../snapshot/ForeignSnapshotCard';
import { AppMark } from './AppMark';
import { BandScreen } from './BandScreen';
import { SettingsButton } from './SettingsButton';

const BENEFITS = [
  { key: 'calm', icon: 'notifications-off', tint: 'gold' },
  { key: 'allowance', icon: 'speedometer', tint: 'blue' },
  { key: 'privacy', icon: 'lock-closed', tint: 'green' },
] as const;

export function FirstRunView(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCompact } = useLayoutMetrics();
  const snapshotPaths = useForeignSnapshotPaths();
  // On a compact screen the button precedes the benefits, so that it is visible without scrolling.
  const addButton = (
    <ActionButton
      label={t('home.addFirstCar')}
      variant={snapshotPaths.length > 0 ? 'muted' : 'primary'}
      size={isCompact ? 'small' : 'large'}
      trailingIcon={isCompact ? undefined : 'arrow-forward'}
      className="my-2"
      onPress={() => navigation.navigate('CarEditor', {})}
    />
  );
  const header = (
    <View className="items-center pb-9 pt-3.5">
      <View className="mb-3 self-end">
        <SettingsButton />
      </View>
      <AppMark />
      <AppText
        role="heading"
        variant="screenTitle"
        color="onHeader"
        className="mt-3"
        style={{ fontSize: 44, lineHeight: 54 }}
      >
        {t('common.appName')}
      </AppText>
      <AppText variant="rowTitle" color="onHeader" className="px-6 text-center">
        {t('home.tagline')}
      </AppText>
    </View>
  );
  return (
    <BandScreen header={header}>
      {snapshotPaths.map((path) => (
        <ForeignSnapshotCard key={path} path={path} />
      ))}
      <Card className="px-5 py-2.5">
        {isCompact ? addButton : null}
        {BENEFITS.map(({ key, icon, tint }) => (
          <ListRow
            key={key}
            icon={icon}
            tint={tint}
            title={t(`home.benefits.${key}.title`)}
            subtitle={t(`home.benefits.${key}.detail`)}
          />
        ))}
        {isCompact ? null : addButton}
      </Card>
      <OptionPicker
        title={t('home.bringDataTitle')}
        options={[
          {
            value: 'BackupImport',
            icon: 'download',
            label: t('home.restoreBackup'),
            description: t('home.restoreBackupDetail'),
          },
          {
            value: 'HistoryImport',
            icon: 'swap-horizontal',
            label: t('settings.importHistory'),
            description: t('settings.importHistoryDetail'),
          },
        ]}
        onSelect={(routeName) => navigation.navigate(routeName)}
      >
        {(openSheet) => <TextButton label={t('home.bringData')} onPress={openSheet} />}
      </OptionPicker>
    </BandScreen>
  );
}
