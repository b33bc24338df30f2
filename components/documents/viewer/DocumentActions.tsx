import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DocumentDetail } from '@/database/documents';
import { isDocumentActive, type DocumentStatus } from '@/domain/documents/document';
import { useDocumentState } from '@/hooks/documents/useDocumentState';
import { useFormatters } from '@/hooks/useFormatters';
import { describeDocument } from '@/utils/documents/documentText';
import { ActionButton } from '../../common/ActionButton';
import { TextButton } from '../../common/TextButton';

interface DocumentActionsProps {
  detail: DocumentDetail;
  status: DocumentStatus;
}

export function DocumentActions({
  detail: { document, possibleSuccessor },
  status,
}: DocumentActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { id: documentId, replacedById } = document;
  const { markReplaced, markRetired, markActive } = useDocumentState(documentId);
  const isActive = isDocumentActive(document);
  const isDue = status === 'expired' || status === 'expiring';

  return (
    <View>
      <View className="flex-row flex-wrap gap-2">
        <ActionButton
          size="small"
          variant="muted"
          icon="create-outline"
          label={t('viewer.edit')}
          className="grow"
          onPress={() => navigation.navigate('DocumentEditor', { documentId })}
        />
        {isActive ? (
          <ActionButton
            size="small"
            variant={isDue ? 'primary' : 'muted'}
            label={t('viewer.addReplacement')}
            className="grow"
            onPress={() => navigation.navigate('DocumentEditor', { predecessorId: documentId })}
          />
        ) : null}
        {replacedById ? (
          <ActionButton
            size="small"
            label={t('viewer.openReplacement')}
            className="grow"
            onPress={() => navigation.navigate('DocumentViewer', { documentId: replacedById })}
          />
        ) : null}
      </View>
      {isActive && possibleSuccessor ? (
        <TextButton
          label={t('viewer.replacedBy', {
            document: describeDocument(possibleSuccessor, t, formatters),
          })}
          onPress={() => markReplaced(possibleSuccessor.id)}
        />
      ) : null}
      <TextButton
        label={t(isActive ? 'viewer.retire' : 'viewer.reactivate')}
        onPress={isActive ? markRetired : markActive}
      />
    </View>
  );
}
