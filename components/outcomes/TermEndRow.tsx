import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import type { CarProfile } from '@/domain/cars/car';
import { findEndingTermDate } from '@/domain/contracts/endingTerm';
import { ListRow } from '../common/rows/ListRow';
import { RowGroup } from '../common/rows/RowGroup';

interface TermEndRowProps {
  profile: CarProfile;
}

/** Shown from 60 days before the end of the term until it is answered. */
export function TermEndRow({ profile }: TermEndRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const endDate = findEndingTermDate(profile, today);
  if (!endDate || profile.car.archived) return null;
  return (
    <RowGroup>
      <ListRow
        icon="flag"
        tint="orange"
        title={t(endDate < today ? 'termEnd.question' : 'termEnd.title')}
        subtitle={t('termEnd.choices')}
        onPress={() => navigation.navigate('OutcomeEditor', { carId: profile.car.id })}
      />
    </RowGroup>
  );
}
