import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { summarizePlan } from '@/domain/historyImport/importSummary';
import type { NewCar } from '@/domain/historyImport/newCarForm';
import type { ImportDraft } from '@/hooks/historyImport/useHistoryImport';
import { ActionButton } from '../common/ActionButton';
import { ListRow } from '../common/rows/ListRow';
import { NoticeBanner } from '../common/NoticeBanner';
import { RowGroup } from '../common/rows/RowGroup';
import { SectionTitle } from '../common/SectionTitle';
import { StatusChip } from '../common/StatusChip';
import { TextButton } from '../common/TextButton';
import { RowIssueSections } from './RowIssueSections';
import { StepFrame } from './StepFrame';
import { SummaryCard } from './SummaryCard';
import { useCountText } from '@/hooks/historyImport/useCountText';

interface ResultStepProps {
  draft: ImportDraft;
  newCars: NewCar[];
  carIds: string[];
  onPickFile: () => void;
}

export function ResultStep({ draft, newCars, carIds, onPickFile }: ResultStepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describeCount = useCountText();
  const summary = useMemo(() => summarizePlan(draft.plan), [draft.plan]);
  const cars = [
    ...draft.plan.existingCars.map(({ car, entries }) => ({
      name: car.name,
      entries,
      isNew: false,
    })),
    ...newCars.map(({ name, entries }) => ({ name, entries, isNew: true })),
  ];

  function openStory(): void {
    const carId = carIds.length === 1 ? carIds[0] : undefined;
    navigation.navigate('Tabs', { screen: 'Story', params: { carId } }, { pop: true });
  }

  function openCar(carId: string | undefined): void {
    if (carId) navigation.navigate('CarDetail', { carId });
  }

  const footer = (
    <>
      <ActionButton
        label={t('historyImport.openStory')}
        trailingIcon="arrow-forward"
        onPress={openStory}
      />
      <TextButton label={t('historyImport.importOtherFile')} onPress={onPickFile} />
    </>
  );
  return (
    <StepFrame announcement={t('historyImport.imported')} footer={footer}>
      <SummaryCard isSaved draft={draft} summary={summary} />
      <SectionTitle title={t('historyImport.carSection', { count: cars.length })} />
      <RowGroup>
        {cars.map(({ name, entries, isNew }, index) => (
          <ListRow
            key={index}
            icon="car-sport"
            tint="gold"
            title={name}
            subtitle={describeCount('entries', entries.length)}
            onPress={() => openCar(carIds[index])}
            trailing={
              isNew ? <StatusChip tone="success" label={t('historyImport.newChip')} /> : null
            }
          />
        ))}
      </RowGroup>
      {newCars.length > 0 ? <NoticeBanner message={t('historyImport.ownershipHint')} /> : null}
      <RowIssueSections draft={draft} />
    </StepFrame>
  );
}
