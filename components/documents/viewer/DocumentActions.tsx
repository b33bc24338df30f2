import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DocumentDetail } from '@/database/documents';
import { findCurrentDocument, type DocumentStatus } from '@/domain/documents/document';
import { ActionButton } from '../../common/ActionButton';

interface DocumentActionsProps {
  detail: DocumentDetail;
  status: DocumentStatus;
}

export function DocumentActions({ detail, status }: DocumentActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: documentId, kind } = detail.document;
  const isDue = status === 'expired' || status === 'expiring';
  // No later document replaces one of kind `other`, so it is renewed by editing its date.
  const isRenewedByEditing = isDue && kind === 'other';
  const replacement =
    status === 'replaced' ? findCurrentDocument(detail.document, detail.carDocuments) : null;

  return (
    <View className="flex-row flex-wrap gap-2">
      <ActionButton
        size="small"
        variant={isRenewedByEditing ? 'primary' : 'muted'}
        icon="create-outline"
        label={t(isRenewedByEditing ? 'viewer.renew' : 'viewer.edit')}
        className="grow"
        onPress={() => navigation.navigate('DocumentEditor', { documentId })}
      />
      {isDue && !isRenewedByEditing ? (
        <ActionButton
          size="small"
          label={t('viewer.addReplacement')}
          className="grow"
          onPress={() => navigation.navigate('DocumentEditor', { carId: detail.car.id, kind })}
        />
      ) : null}
      {replacement ? (
        <ActionButton
          size="small"
          label={t('viewer.openCurrent')}
          className="grow"
          onPress={() => navigation.navigate('DocumentViewer', { documentId: replacement.id })}
        />
      ) : null}
    </View>
  );
}
