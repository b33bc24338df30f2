import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '@/components/common/screens/QueryFallback';
import { TabHeader } from '@/components/common/screens/TabHeader';
import { FuelCard } from '@/components/fuel/FuelCard';
import { AllFineCard } from '@/components/home/AllFineCard';
import { AttentionCard } from '@/components/home/AttentionCard';
import { BandScreen } from '@/components/home/BandScreen';
import { DefaultCarCard } from '@/components/home/DefaultCarCard';
import { FirstRunView } from '@/components/home/FirstRunView';
import { LogButtons } from '@/components/home/LogButtons';
import { SettingsButton } from '@/components/home/SettingsButton';
import { BackupPrompt } from '@/components/snapshot/BackupPrompt';
import { RenewalFailureCard } from '@/components/snapshot/RenewalFailureCard';
import { useToday } from '@/context/TodayProvider';
import { useBackupPrompt } from '@/hooks/snapshot/useBackupChoice';
import { useFormatters } from '@/hooks/useFormatters';
import { useGlance } from '@/hooks/home/useGlance';

export function GlanceScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { formatCalendarDate } = useFormatters();
  const query = useGlance();
  const backupPrompt = useBackupPrompt();

  function renderHeader(title: string): ReactNode {
    return (
      <TabHeader
        isOnBand
        overline={formatCalendarDate(today, 'weekday')}
        title={title}
        actions={<SettingsButton />}
      />
    );
  }

  if (!query.isSuccess) {
    return (
      <BandScreen header={renderHeader(t('common.appName'))}>
        <QueryFallback query={query} skeleton="cards" />
      </BandScreen>
    );
  }

  const glance = query.data;
  if (glance.carCount === 0 && !glance.attentionItem && !glance.upcomingEvent)
    return <FirstRunView />;
  return (
    <BandScreen
      header={renderHeader(t(glance.attentionItem ? 'home.oneThing' : 'home.allFine'))}
      footer={
        glance.defaultProfile ? (
          <LogButtons isElectric={glance.defaultProfile.car.fuelType === 'electric'} />
        ) : null
      }
    >
      {glance.attentionItem ? (
        <AttentionCard item={glance.attentionItem} />
      ) : (
        <AllFineCard glance={glance} />
      )}
      <RenewalFailureCard />
      <FuelCard />
      <DefaultCarCard glance={glance} />
      {backupPrompt ? <BackupPrompt kind={backupPrompt} /> : null}
    </BandScreen>
  );
}
