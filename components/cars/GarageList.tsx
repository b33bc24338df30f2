import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GarageProfile } from '@/database/views/garage';
import { ArchiveToggle } from '../common/ArchiveToggle';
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
        <ArchiveToggle
          label={t('cars.archivedSection', { carCount: archivedProfiles.length })}
          isExpanded={isArchiveExpanded}
          onChange={setIsArchiveExpanded}
        />
      ) : null}
      {isArchiveExpanded ? archivedProfiles.map(renderCard) : null}
    </>
  );
}
