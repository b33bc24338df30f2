import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '@/components/common/screens/PendingScreen';
import { EntryEditor } from '@/components/entries/EntryEditor';
import { useEntryFormSource } from '@/hooks/entries/useEntryFormSource';
import type { StackScreenProps } from '../navigation/routes';

export function EntryEditorScreen({ route }: StackScreenProps<'EntryEditor'>): ReactNode {
  const { t } = useTranslation();
  const query = useEntryFormSource(route.params);
  if (!query.isSuccess)
    return <PendingScreen title={t('entries.title')} query={query} skeleton="form" />;
  return (
    <EntryEditor
      source={query.data}
      prefill={route.params}
      initialFiles={route.params.initialFiles}
    />
  );
}
