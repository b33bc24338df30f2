import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Insights } from '@/database/views/insights';
import { ActionButton } from '../common/ActionButton';
import { EmptyState } from '../common/screens/EmptyState';

interface NoCostsStateProps {
  insights: Insights;
  onShowAllTime: () => void;
}

export function NoCostsState({ insights, onShowAllTime }: NoCostsStateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (insights.hasEntries) {
    return (
      <EmptyState
        icon="calendar"
        title={t('insights.empty.windowTitle')}
        message={t('insights.empty.windowMessage')}
      >
        <ActionButton label={t('insights.empty.showAllTime')} onPress={onShowAllTime} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="stats-chart"
      title={t('insights.empty.title')}
      message={t(
        insights.isElectric ? 'insights.empty.noChargesMessage' : 'insights.empty.noEntriesMessage',
      )}
    >
      <ActionButton
        label={t(insights.isElectric ? 'insights.empty.logCharge' : 'insights.empty.logEntry')}
        onPress={() => navigation.navigate('EntryEditor', { carId: insights.selectedCar?.id })}
      />
    </EmptyState>
  );
}
