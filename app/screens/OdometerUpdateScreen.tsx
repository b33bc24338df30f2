import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { QueryFallback } from '@/components/common/screens/QueryFallback';
import { SheetFrame } from '@/components/common/overlays/SheetFrame';
import { ReadingEditor } from '@/components/odometer/ReadingEditor';
import { requireCarProfile } from '@/database/cars';
import { isOnlyReading, selectReading } from '@/database/odometerReadings';
import { useDatabaseSnapshot } from '@/hooks/useDatabaseQuery';
import type { StackScreenProps } from '../navigation/routes';

export function OdometerUpdateScreen({
  navigation,
  route,
}: StackScreenProps<'OdometerUpdate'>): ReactNode {
  const { carId, readingId } = route.params;
  const query = useDatabaseSnapshot((database) => {
    const reading = readingId ? selectReading(database, readingId) : null;
    return {
      profile: requireCarProfile(database, carId),
      reading,
      isDeletable: reading !== null && !isOnlyReading(database, reading),
    };
  });
  return (
    <SheetFrame onClose={() => navigation.goBack()}>
      <ScrollView keyboardShouldPersistTaps="always" bounces={false}>
        {query.isSuccess ? (
          <ReadingEditor {...query.data} />
        ) : (
          <QueryFallback query={query} skeleton="form" />
        )}
      </ScrollView>
    </SheetFrame>
  );
}
