import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { SHEET_ROUTE_NAMES } from '@/constants/sheets';

type OpenScreen = (name: keyof ReactNavigation.RootParamList, params: object) => void;

/** Opens a screen for a system event, which can arrive at any time. Replaces an open sheet route. */
export function useSystemNavigation(): OpenScreen {
  const navigation = useNavigation();
  return useCallback(
    (name, params) => {
      const topRoute = navigation.getState()?.routes.at(-1);
      const isSheetOpen = topRoute !== undefined && SHEET_ROUTE_NAMES.includes(topRoute.name);
      navigation.dispatch(
        isSheetOpen ? StackActions.replace(name, params) : CommonActions.navigate(name, params),
      );
    },
    [navigation],
  );
}
