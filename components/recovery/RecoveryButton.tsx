import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecoveryContext } from '@/context/RecoveryContext';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { getRootErrorMessage } from '@/utils/errorMessage';
import { ActionButton } from '../common/ActionButton';

/** The messages of SQLITE_CORRUPT and SQLITE_NOTADB. */
const CORRUPTION_PATTERN = /database disk image is malformed|file is not a database/;

interface RecoveryButtonProps {
  error: unknown;
}

/** Renders only for a corrupted database, since a damaged page fails no sooner than its first read. */
export function RecoveryButton({ error }: RecoveryButtonProps): ReactNode {
  const { t } = useTranslation();
  const openRecovery = useRequiredContext(RecoveryContext, 'RecoveryContext');
  if (!(error instanceof Error) || !CORRUPTION_PATTERN.test(getRootErrorMessage(error)))
    return null;
  return (
    <ActionButton label={t('recovery.open')} variant="muted" onPress={() => openRecovery(error)} />
  );
}
