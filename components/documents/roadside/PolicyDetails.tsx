import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '@/context/TodayProvider';
import type { PolicyField } from '@/domain/documents/document';
import { hasExpired, type Policy } from '@/domain/documents/roadside';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails, preventLineBreaks } from '@/utils/text';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { NoticeBanner } from '../../common/NoticeBanner';
import { AddDetailRow } from './AddDetailRow';

interface PolicyDetailsProps {
  policy: Policy;
  /** Shown under the policy's card. */
  callButton: ReactNode;
}

export function PolicyDetails({ policy, callButton }: PolicyDetailsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isExpired = hasExpired(policy, useToday());
  const { formatCalendarDate } = useFormatters();
  const date =
    policy.expiresAt && preventLineBreaks(formatCalendarDate(policy.expiresAt, 'dayMonthYear'));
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
      {callButton}
      {policy.assistancePhone ? null : renderAddRow('assistancePhone')}
      {policy.expiresAt ? null : (
        <AddDetailRow
          label={t('roadside.add.expiresAt')}
          onPress={() => navigation.navigate('DocumentEditor', { documentId: policy.id })}
        />
      )}
    </>
  );
}
