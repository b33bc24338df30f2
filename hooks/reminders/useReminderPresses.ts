import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppContext } from '@/context/AppContextProvider';
import { selectCarProfile } from '@/database/cars';
import { parseReminderId } from '@/domain/reminders/reminder';

/** Opens the record of a pressed reminder. */
export function useReminderPresses(): void {
  const navigation = useNavigation();
  const { database, reminderScheduler } = useAppContext();

  useEffect(() => {
    // A delivered notification can outlive its record. The viewer has a state for that case.
    function openRecord(reminderId: string): void {
      const params = parseReminderId(reminderId);
      if ('documentId' in params) navigation.navigate('DocumentViewer', params);
      else if (selectCarProfile(database, params.carId)) navigation.navigate('CarDetail', params);
    }
    return reminderScheduler.subscribeToPresses(openRecord);
  }, [database, navigation, reminderScheduler]);
}
