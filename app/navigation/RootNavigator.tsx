import { NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
  type NativeStackOptionsArgs,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { SHEET_ROUTE_NAMES } from '@/constants/sheets';
import { useDeferredQueryRefetch } from '@/hooks/useDeferredQueryRefetch';
import { AllowancePlanScreen } from '../screens/AllowancePlanScreen';
import { BackupExportScreen } from '../screens/BackupExportScreen';
import { BackupImportScreen } from '../screens/BackupImportScreen';
import { CarAmountEditorScreen } from '../screens/CarAmountEditorScreen';
import { CarCostScreen } from '../screens/CarCostScreen';
import { CarDetailScreen } from '../screens/CarDetailScreen';
import { CarEditorScreen } from '../screens/CarEditorScreen';
import { CarReportScreen } from '../screens/CarReportScreen';
import { CostSeriesEditorScreen } from '../screens/CostSeriesEditorScreen';
import { DocumentEditorScreen } from '../screens/DocumentEditorScreen';
import { DocumentViewerScreen } from '../screens/DocumentViewerScreen';
import { EntryEditorScreen } from '../screens/EntryEditorScreen';
import { FuelPricesScreen } from '../screens/FuelPricesScreen';
import { HistoryImportScreen } from '../screens/HistoryImportScreen';
import { OdometerUpdateScreen } from '../screens/OdometerUpdateScreen';
import { OutcomeEditorScreen } from '../screens/OutcomeEditorScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ReceiptViewerScreen } from '../screens/ReceiptViewerScreen';
import { RoadsideScreen } from '../screens/RoadsideScreen';
import { ServiceJobEditorScreen } from '../screens/ServiceJobEditorScreen';
import { ServiceJobScreen } from '../screens/ServiceJobScreen';
import { ServicesScreen } from '../screens/ServicesScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TermRatesScreen } from '../screens/TermRatesScreen';
import { IncomingFileCoordinator } from './IncomingFileCoordinator';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from '@/hooks/useNavigationTheme';

const Stack = createNativeStackNavigator<StackParamList>();

// Neither presentation is a full native modal, which would cover dialogs and flash messages.
const EDITOR_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
};
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  animationDuration: 150,
  contentStyle: { backgroundColor: 'transparent' },
};

/** After a sheet route the default presentation is `modal`, which covers the dialogs on iOS. */
function getScreenOptions({
  navigation,
  route,
}: NativeStackOptionsArgs<StackParamList>): NativeStackNavigationOptions {
  const { routes } = navigation.getState();
  const routeIndex = routes.findIndex(({ key }) => key === route.key);
  const isAboveSheet = routes.some(
    ({ name }, index) => index < routeIndex && SHEET_ROUTE_NAMES.includes(name),
  );
  return { headerShown: false, presentation: isAboveSheet ? 'containedModal' : 'card' };
}

/** With Metro's `inlineRequires`, `getComponent` loads a screen's modules when it first opens. */
export function RootNavigator(): ReactNode {
  const refetchDeferredQueries = useDeferredQueryRefetch();
  const theme = useNavigationTheme();
  return (
    <NavigationContainer theme={theme} onStateChange={() => void refetchDeferredQueries()}>
      <Stack.Navigator
        layout={({ state, children }) => (
          <IncomingFileCoordinator routes={state.routes}>{children}</IncomingFileCoordinator>
        )}
        screenOptions={getScreenOptions}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="CarDetail" getComponent={() => CarDetailScreen} />
        <Stack.Screen name="CarCost" getComponent={() => CarCostScreen} />
        <Stack.Screen name="AllowancePlan" getComponent={() => AllowancePlanScreen} />
        <Stack.Screen name="DocumentViewer" getComponent={() => DocumentViewerScreen} />
        <Stack.Screen name="CarReport" getComponent={() => CarReportScreen} />
        <Stack.Screen name="ReceiptViewer" getComponent={() => ReceiptViewerScreen} />
        <Stack.Screen name="FuelPrices" getComponent={() => FuelPricesScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
        <Stack.Screen name="BackupExport" getComponent={() => BackupExportScreen} />
        <Stack.Screen name="BackupImport" getComponent={() => BackupImportScreen} />
        <Stack.Screen name="HistoryImport" getComponent={() => HistoryImportScreen} />
        <Stack.Screen
          name="OdometerUpdate"
          getComponent={() => OdometerUpdateScreen}
          options={SHEET_OPTIONS}
        />
        <Stack.Screen
          name="CarAmountEditor"
          getComponent={() => CarAmountEditorScreen}
          options={SHEET_OPTIONS}
        />
        <Stack.Group screenOptions={EDITOR_OPTIONS}>
          <Stack.Screen name="CarEditor" getComponent={() => CarEditorScreen} />
          <Stack.Screen name="TermRates" getComponent={() => TermRatesScreen} />
          <Stack.Screen name="OutcomeEditor" getComponent={() => OutcomeEditorScreen} />
          <Stack.Screen name="CostSeriesEditor" getComponent={() => CostSeriesEditorScreen} />
          <Stack.Screen name="Services" getComponent={() => ServicesScreen} />
          <Stack.Screen name="ServiceJob" getComponent={() => ServiceJobScreen} />
          <Stack.Screen name="ServiceJobEditor" getComponent={() => ServiceJobEditorScreen} />
          <Stack.Screen name="EntryEditor" getComponent={() => EntryEditorScreen} />
          <Stack.Screen name="DocumentEditor" getComponent={() => DocumentEditorScreen} />
          <Stack.Screen name="Roadside" getComponent={() => RoadsideScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
