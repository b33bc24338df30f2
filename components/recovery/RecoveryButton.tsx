import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecoveryContext } from '@/context/RecoveryContext';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { isCorruptionError } from '@/utils/errors';
import { ActionButton } from '../common/ActionButton';

interface RecoveryButtonProps {
  error: unknown;
  className?: string;
}

/** Renders only for a corruption error, which SQLite raises at the first read of a damaged page. */
export function RecoveryButton({ error, className }: RecoveryButtonProps): ReactNode {
  const { t } = useTranslation();
  const openRecovery = useRequiredContext(RecoveryContext, 'RecoveryContext');
  if (!isCorruptionError(error)) return null;
  return (
    <ActionButton
      label={t('recovery.open')}
      variant="muted"
      className={className}
      onPress={() => openRecovery(error)}
    />
  );
}
