import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppContext } from '@/context/AppContextProvider';
import type { Assistance } from '@/domain/documents/roadside';
import { useFeedback } from '@/hooks/useFeedback';
import { getDocumentTitle } from '@/utils/documents/documentText';
import { joinDetails, preventLineBreaks } from '@/utils/text';
import { ActionButton } from '../../common/ActionButton';
import { AppText } from '../../common/AppText';

interface CallButtonProps {
  assistance: Assistance;
  /** True when the number belongs to a policy other than the one on screen. */
  isFromOtherPolicy: boolean;
}

export function CallButton({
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
        label={`${t('roadside.call')} ${number}`}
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
