import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppContext } from '@/context/AppContextProvider';
import { selectCarProfile } from '@/database/cars';
import { parseReminderId } from '@/domain/reminders/reminder';

/** By reminder subject. */
const CAR_SCREENS: Record<string, keyof ReactNavigation.RootParamList> = {
  term: 'CarDetail',
  service: 'Services',
  estimatedService: 'Services',
  reading: 'OdometerUpdate',
};

/** Opens the record of a pressed reminder. */
export function useReminderPresses(): void {
  const navigation = useNavigation();
  const { database, reminderScheduler } = useAppContext();

  useEffect(() => {
    function openScreen(name: keyof ReactNavigation.RootParamList, params: object): void {
      // iOS presents a screen that follows a sheet as a native modal, which covers the dialogs.
      // `popTo` removes the sheet, also when the stack does not hold `name`.
      const isSheetOpen = navigation.getState()?.routes.at(-1)?.name === 'OdometerUpdate';
      navigation.dispatch(
        isSheetOpen ? StackActions.popTo(name, params) : CommonActions.navigate(name, params),
      );
    }

    // A delivered notification can outlive its record. The viewer has a state for that case.
    function openRecord(reminderId: string): void {
      const { subject, recordId } = parseReminderId(reminderId);
      const carScreen = CAR_SCREENS[subject];
      if (subject === 'document') openScreen('DocumentViewer', { documentId: recordId });
      else if (carScreen && selectCarProfile(database, recordId))
        openScreen(carScreen, { carId: recordId });
    }
    return reminderScheduler.subscribeToPresses(openRecord);
  }, [database, navigation, reminderScheduler]);
}
