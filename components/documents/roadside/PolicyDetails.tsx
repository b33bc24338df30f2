import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppContext } from '@/context/AppContextProvider';
import { useToday } from '@/context/TodayProvider';
import type { PolicyField } from '@/domain/documents/document';
import { hasExpired, type Assistance, type Policy } from '@/domain/documents/roadside';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatters } from '@/hooks/useFormatters';
import { getDocumentTitle } from '@/utils/documentText';
import { joinDetails, preventLineBreaks } from '@/utils/text';
import { ActionButton } from '../../common/ActionButton';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { NoticeBanner } from '../../common/NoticeBanner';
import { AddDetailRow } from './AddDetailRow';

interface CallButtonProps {
  assistance: Assistance;
  /** True when the number belongs to a policy other than the one on screen. */
  isFromOtherPolicy: boolean;
}

function CallButton({
  assistance: { policy, phoneNumber },
  isFromOtherPolicy,
}: CallButtonProps): ReactNode {
  const { t } = useTranslation();
  const { externalApps } = useAppContext();
  const { showError } = useFeedback();
  const number = preventLineBreaks(phoneNumber.text);

  function callAssistance(): void {
    externalApps
      .openDialer(phoneNumber.digits)
      .catch(() =>
        showError(t('roadside.callFailedTitle'), t('roadside.callFailedMessage', { number })),
      );
  }

  return (
    <View className="gap-1.5">
      <ActionButton
        variant="accent"
        icon="call"
        label={joinDetails(t('roadside.call'), number)}
        onPress={callAssistance}
      />
      {isFromOtherPolicy ? (
        <AppText variant="caption" color="onSurfaceVariant" className="text-center">
          {joinDetails(getDocumentTitle(policy, t), policy.provider, policy.policyNumber)}
        </AppText>
      ) : null}
    </View>
  );
}

interface PolicyDetailsProps {
  policy: Policy;
  assistance: Assistance | null;
}

export function PolicyDetails({ policy, assistance }: PolicyDetailsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isExpired = hasExpired(policy, useToday());
  const { formatCalendarDate } = useFormatters();
  const date = policy.expiresAt && formatCalendarDate(policy.expiresAt, 'dayMonthYear');
  const validity = date && !isExpired && t('viewer.validUntil', { date });

  const renderAddRow = (initialField: PolicyField): ReactNode => (
    <AddDetailRow
      label={t(`roadside.add.${initialField}`)}
      onPress={() => navigation.navigate('DocumentEditor', { documentId: policy.id, initialField })}
    />
  );
  const renderDetail = (field: PolicyField, label: string): ReactNode => (
    <View className={policy[field] ? 'gap-0.5' : 'gap-2'}>
      <AppText variant="overline" color="onSurfaceVariant">
        {label}
      </AppText>
      {policy[field] ? (
        <AppText selectable variant="title" style={{ fontSize: 24, lineHeight: 31 }}>
          {policy[field]}
        </AppText>
      ) : (
        renderAddRow(field)
      )}
    </View>
  );

  return (
    <>
      <Card className="gap-3 p-[18px]">
        {isExpired ? (
          <NoticeBanner
            tone="danger"
            icon="alert-circle"
            message={t('roadside.expired', { date })}
          />
        ) : null}
        {renderDetail('provider', joinDetails(t(`documents.provider.${policy.kind}`), validity))}
        <View className="h-px bg-border" />
        {renderDetail('policyNumber', t('documents.policyNumber'))}
      </Card>
      {assistance ? (
        <CallButton
          assistance={assistance}
          isFromOtherPolicy={assistance.policy.id !== policy.id}
        />
      ) : null}
      {assistance?.policy.id === policy.id ? null : renderAddRow('assistancePhone')}
    </>
  );
}
