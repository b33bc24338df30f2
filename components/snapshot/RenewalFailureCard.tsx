import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '@/hooks/snapshot/useSnapshot';
import { describeErrorCause } from '@/utils/errors';
import { Card } from '../common/Card';
import { ListRow } from '../common/rows/ListRow';
import { Spinner } from '../common/Spinner';
import { RecoveryButton } from '../recovery/RecoveryButton';

/** Renders only while the latest renewal has failed. A press repeats it. */
export function RenewalFailureCard(): ReactNode {
  const { t } = useTranslation();
  const { status, isRenewing, renewalError, startRenewal } = useSnapshot();
  if (!status?.isEnabled || !renewalError) return null;
  return (
    <Card className="px-[18px] py-1.5">
      <ListRow
        icon="cloud-offline"
        tint="orange"
        title={t('snapshot.failedTitle')}
        subtitle={describeErrorCause(renewalError, t)}
        accessory={isRenewing ? <Spinner /> : undefined}
        onPress={startRenewal}
      />
      <RecoveryButton error={renewalError} className="mb-3" />
    </Card>
  );
}
