import { useEffect } from 'react';
import { useAppContext } from '@/context/AppContextProvider';
import { selectCarProfile } from '@/database/cars';
import { parseReminderId } from '@/domain/reminders/reminder';
import { useSystemNavigation } from '../useSystemNavigation';

/** By reminder subject. */
const CAR_SCREENS: Record<string, keyof ReactNavigation.RootParamList> = {
  term: 'CarDetail',
  service: 'Services',
  estimatedService: 'Services',
  reading: 'OdometerUpdate',
};

/** Opens the record of a pressed reminder. */
export function useReminderPresses(): void {
  const openScreen = useSystemNavigation();
  const { database, reminderScheduler } = useAppContext();

  useEffect(() => {
    // A delivered notification can outlive its record. The viewer has a state for that case.
    function openRecord(reminderId: string): void {
      const { subject, recordId } = parseReminderId(reminderId);
      const carScreen = CAR_SCREENS[subject];
      if (subject === 'document') openScreen('DocumentViewer', { documentId: recordId });
      else if (carScreen && selectCarProfile(database, recordId))
        openScreen(carScreen, { carId: recordId });
    }
    return reminderScheduler.subscribeToPresses(openRecord);
  }, [database, openScreen, reminderScheduler]);
}
