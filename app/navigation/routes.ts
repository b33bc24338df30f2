import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DocumentFormTarget } from '@/database/views/documentFormSource';
import type { PolicyField } from '@/domain/documents/document';
import type { OutcomeKind } from '@/domain/outcomes/outcome';
import type { JobPresetKey } from '@/domain/schedules/serviceJob';
import type { BackupSource } from '@/hooks/backup/useBackupImport';
import type { EntryPrefill } from '@/hooks/entries/entryFormValues';
import type { CarAmountField } from '@/operations/cars/saveCarAmount';
import type { PickedFile } from '@/services/attachmentPicker';

export type TabParamList = {
  Home: undefined;
  Garage: undefined;
  Story: { carId?: string } | undefined;
  Documents: undefined;
  Insights: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CarDetail: { carId: string };
  CarReport: { carId: string };
  CarEditor: { carId?: string; initialField?: 'plate' | 'vin' | 'picture' | 'purchase' };
  OdometerUpdate: { carId: string; readingId?: string };
  AllowancePlan: { carId: string };
  TermRates: { carId: string };
  OutcomeEditor: { carId: string; outcomeId?: string; initialKind?: OutcomeKind };
  CarCost: { carId: string };
  CarAmountEditor: { carId: string; field: CarAmountField };
  CostSeriesEditor: { seriesId: string };
  Services: { carId: string };
  ServiceJob: { carId: string; jobId: string };
  ServiceJobEditor: { carId: string; jobId?: string; presetKey?: JobPresetKey };
  EntryEditor: EntryPrefill & { entryId?: string; carId?: string; initialFiles?: PickedFile[] };
  DocumentEditor: DocumentFormTarget & {
    initialField?: PolicyField;
    initialFiles?: PickedFile[];
  };
  DocumentViewer: { documentId: string };
  Roadside: undefined;
  ReceiptViewer: { path: string; shareTitle: string };
  FuelPrices: undefined;
  Settings: undefined;
  Privacy: undefined;
  BackupExport: undefined;
  BackupImport: BackupSource | undefined;
  /** `file` is staged already, and is read at once. */
  HistoryImport: { file?: PickedFile } | undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Tabs'>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation() through this namespace.
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
