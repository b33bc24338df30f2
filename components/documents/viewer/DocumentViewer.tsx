import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import type { DocumentDetail } from '@/database/documents';
import { getDocumentStatus, POLICY_FIELDS } from '@/domain/documents/document';
import { getDocumentTitle } from '@/utils/documents/documentText';
import { joinDetails } from '@/utils/text';
import { ScreenContainer } from '../../common/screens/ScreenContainer';
import { ScreenHeader } from '../../common/screens/ScreenHeader';
import { DocumentActions } from './DocumentActions';
import { DocumentSummary } from './DocumentSummary';
import { FilePager } from './FilePager';
import { FilePlaceholder } from './FilePlaceholder';
import { ShareButton } from './ShareButton';

interface DocumentViewerProps {
  detail: DocumentDetail;
}

export function DocumentViewer({ detail }: DocumentViewerProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [fileIndex, setFileIndex] = useState(0);
  const { document, car } = detail;
  const { files, expiresAt } = document;
  const title = getDocumentTitle(document, t);
  const status = getDocumentStatus(document, today);
  const hasPolicyDetail = POLICY_FIELDS.some((field) => document[field] !== null);
  const visibleFile = files[fileIndex];
  const fileNumber = files.length > 1 ? fileIndex + 1 : null;
  const shareTitle = joinDetails(car?.name, title, expiresAt, fileNumber);

  return (
    <ScreenContainer
      isScrollable={false}
      header={
        <ScreenHeader
          title={title}
          actions={visibleFile ? <ShareButton file={visibleFile} title={shareTitle} /> : null}
        />
      }
      footer={
        <>
          <DocumentSummary detail={detail} status={status} />
          <DocumentActions detail={detail} status={status} />
        </>
      }
    >
      {files.length > 0 ? (
        <FilePager files={files} fileIndex={fileIndex} onFileIndexChange={setFileIndex} />
      ) : (
        <FilePlaceholder
          icon="calendar"
          title={t(hasPolicyDetail ? 'viewer.onlyDetailsTitle' : 'viewer.noFileTitle')}
          message={t('viewer.noFileMessage')}
        />
      )}
    </ScreenContainer>
  );
}
