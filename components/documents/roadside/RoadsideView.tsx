import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppContext } from '@/context/AppContextProvider';
import { useToday } from '@/context/TodayProvider';
import type { RoadsideData } from '@/database/views/roadside';
import {
  findAssistance,
  findRoadsideDocuments,
  hasExpired,
  type Policy,
} from '@/domain/documents/roadside';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { describeDocument, getDocumentTitle } from '@/utils/documents/documentText';
import { joinDetails } from '@/utils/text';
import { listCarOptions } from '../../cars/carOptions';
import { describeCarModel } from '../../cars/describeCarModel';
import { IconButton } from '../../common/IconButton';
import { PillSelector } from '../../common/PillSelector';
import { ScreenContainer } from '../../common/screens/ScreenContainer';
import { ScreenHeader } from '../../common/screens/ScreenHeader';
import { SectionTitle } from '../../common/SectionTitle';
import { AddDetailRow } from './AddDetailRow';
import { CallButton } from './CallButton';
import { DocumentTile } from './DocumentTile';
import { PolicyDetails } from './PolicyDetails';
import { VehicleCard } from './VehicleCard';

export function RoadsideView({ activeCars, defaultCar, documents }: RoadsideData): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const formatters = useFormatters();
  const { externalApps } = useAppContext();
  const { runAction } = useFeedback();
  const { isCompact } = useLayoutMetrics();
  const [carId, setCarId] = useState(defaultCar.id);
  const [policyId, setPolicyId] = useState<string>();
  const car = activeCars.find(({ id }) => id === carId) ?? defaultCar;
  const { policies, registration, licence } = findRoadsideDocuments(car.id, documents, today);
  const policy = policies.find(({ id }) => id === policyId) ?? policies[0];
  const insurance =
    [policy, ...policies].find((candidate) => candidate?.kind === 'insurance') ?? null;

  function getPolicyLabel(option: Policy): string {
    const title = getDocumentTitle(option, t);
    const isTitleShared = policies.some(
      (other) => other !== option && getDocumentTitle(other, t) === title,
    );
    return joinDetails(
      isTitleShared ? describeDocument(option, t, formatters) : title,
      hasExpired(option, today) && t('documents.statuses.expired'),
    );
  }

  function describeValidity(): string | null {
    if (!policy?.expiresAt) return null;
    const date = formatters.formatCalendarDate(policy.expiresAt, 'dayMonthYear');
    return t(hasExpired(policy, today) ? 'roadside.expired' : 'viewer.validUntil', { date });
  }

  // The text is for another driver, so it omits the car's nickname and the policy's note.
  const sharedText = [
    car.plate && `${t('carEditor.plate')}: ${car.plate}`,
    describeCarModel(car),
    car.vin && t('roadside.vin', { vin: car.vin }),
    policy?.provider && `${t(`documents.provider.${policy.kind}`)}: ${policy.provider}`,
    policy?.policyNumber && `${t('documents.policyNumber')}: ${policy.policyNumber}`,
    describeValidity(),
  ]
    .filter(Boolean)
    .join('\n');
  const shareButton = (
    <IconButton
      icon="share-outline"
      label={t('roadside.share')}
      onPress={() => runAction(() => externalApps.shareText(sharedText))}
    />
  );

  const assistance = policy && findAssistance(policy, policies, today);
  // On a compact screen the button is in the footer, so that it is visible without scrolling.
  const callButton = assistance ? (
    <CallButton assistance={assistance} isFromOtherPolicy={assistance.policy !== policy} />
  ) : null;

  return (
    <ScreenContainer
      footer={isCompact ? callButton : null}
      header={
        <ScreenHeader
          title={t('roadside.title')}
          backKind="close"
          actions={sharedText ? shareButton : null}
        />
      }
    >
      {activeCars.length > 1 ? (
        <PillSelector
          layout="scroll"
          label={t('common.car')}
          options={listCarOptions(activeCars)}
          value={car.id}
          onChange={setCarId}
        />
      ) : null}
      <VehicleCard car={car} />
      {policy && policies.length > 1 ? (
        <PillSelector
          key={car.id}
          layout="scroll"
          label={t('roadside.policy')}
          options={policies.map((option) => ({ value: option.id, label: getPolicyLabel(option) }))}
          value={policy.id}
          onChange={setPolicyId}
        />
      ) : null}
      {policy ? (
        <PolicyDetails policy={policy} callButton={isCompact ? null : callButton} />
      ) : (
        <AddDetailRow
          label={t('roadside.add.policy')}
          onPress={() =>
            navigation.navigate('DocumentEditor', {
              carId: car.id,
              kind: 'insurance',
              initialField: 'provider',
            })
          }
        />
      )}
      <SectionTitle title={t('roadside.show')} />
      <View className={isCompact ? 'gap-2' : 'flex-row gap-2'}>
        <DocumentTile carId={car.id} kind="insurance" document={insurance} />
        <DocumentTile carId={car.id} kind="registration" document={registration} />
        <DocumentTile carId={car.id} kind="licence" document={licence} />
      </View>
    </ScreenContainer>
  );
}
