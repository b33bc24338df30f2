import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import type { GarageProfile } from '@/database/views/garage';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { GarageCard } from './GarageCard';
import { NoCarState } from './NoCarState';

interface GarageListProps {
  profiles: GarageProfile[];
}

export function GarageList({ profiles }: GarageListProps): ReactNode {
  const { t } = useTranslation();
  const [isArchiveExpanded, setIsArchiveExpanded] = useState(false);
  const activeProfiles = profiles.filter(({ car }) => !car.archived);
  const archivedProfiles = profiles.filter(({ car }) => car.archived);
  const renderCard = (profile: GarageProfile): ReactNode => (
    <GarageCard key={profile.car.id} profile={profile} />
  );
  return (
    <>
      {activeProfiles.length > 0 ? (
        activeProfiles.map(renderCard)
      ) : (
        <NoCarState
          icon="car-sport"
          title={t('cars.emptyTitle')}
          message={t('cars.emptyMessage')}
        />
      )}
      {archivedProfiles.length > 0 ? (
        <Pressable
          role="button"
          aria-expanded={isArchiveExpanded}
          className="min-h-11 flex-row items-center gap-3 px-2 active:opacity-60"
          onPress={() => setIsArchiveExpanded(!isArchiveExpanded)}
        >
          <Icon name="archive-outline" color="onSurfaceVariant" />
          <AppText variant="rowTitle" color="onSurfaceVariant" className="flex-1">
            {t('cars.archivedSection', { carCount: archivedProfiles.length })}
          </AppText>
          <Icon name={isArchiveExpanded ? 'chevron-up' : 'chevron-down'} color="onSurfaceVariant" />
        </Pressable>
      ) : null}
      {isArchiveExpanded ? archivedProfiles.map(renderCard) : null}
    </>
  );
}
