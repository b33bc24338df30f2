import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../common/ActionButton';
import { EmptyState } from '../common/screens/EmptyState';
import { TextButton } from '../common/TextButton';

interface NoEntriesStateProps {
  isElectric: boolean;
  onAddEntry: () => void;
}

/** Follows the milestones and readings, which every car has, while no entry exists. */
export function NoEntriesState({ isElectric, onAddEntry }: NoEntriesStateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="pt-3">
      <EmptyState
        icon={isElectric ? 'flash' : 'fuel-pump'}
        title={t(isElectric ? 'story.noChargesTitle' : 'story.noEntriesTitle')}
        message={t('story.noEntriesMessage')}
      >
        <ActionButton label={t('story.addFirstEntry')} onPress={onAddEntry} />
        <TextButton
          label={t('settings.importHistory')}
          onPress={() => navigation.navigate('HistoryImport')}
        />
      </EmptyState>
    </View>
  );
}
