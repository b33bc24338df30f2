import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { summarizePlan } from '@/domain/historyImport/importSummary';
import { useRecordCountText } from '@/hooks/historyImport/useCountText';
import type { ImportDraft } from '@/hooks/historyImport/useHistoryImport';
import { useUndoImport } from '@/hooks/historyImport/useUndoImport';
import type { ImportResult } from '@/operations/historyImport/importHistory';
import { ActionButton } from '../common/ActionButton';
import { NoticeBanner } from '../common/NoticeBanner';
import { ListRow } from '../common/rows/ListRow';
import { RowGroup } from '../common/rows/RowGroup';
import { SectionTitle } from '../common/SectionTitle';
import { StatusChip } from '../common/StatusChip';
import { TextButton } from '../common/TextButton';
import { RowIssueSections } from './RowIssueSections';
import { StepFrame } from './StepFrame';
import { SummaryCard } from './SummaryCard';
import { UndoRow } from './UndoRow';

interface ResultStepProps {
  draft: ImportDraft;
  result: ImportResult;
  onPickFile: () => void;
  onUndone: () => void;
}

export function ResultStep({
  draft,
  result: { importId, cars },
  onPickFile,
  onUndone,
}: ResultStepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describeRecordCounts = useRecordCountText();
  const { isUndoing, requestUndo } = useUndoImport();
  const summary = useMemo(() => summarizePlan(draft.plan), [draft.plan]);

  function openStory(): void {
    const carId = cars.length === 1 ? cars[0]?.car.id : undefined;
    navigation.navigate('Tabs', { screen: 'Story', params: { carId } }, { pop: true });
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
      <SummaryCard isSaved overline={t('historyImport.imported')} draft={draft} summary={summary} />
      <SectionTitle title={t('historyImport.carSection', { count: cars.length })} />
      <RowGroup>
        {cars.map(({ car, isNew, ...counts }) => (
          <ListRow
            key={car.id}
            icon="car-sport"
            tint="gold"
            title={car.name}
            subtitle={describeRecordCounts(counts)}
            onPress={() => navigation.navigate('CarDetail', { carId: car.id })}
            trailing={
              isNew ? <StatusChip tone="success" label={t('historyImport.newChip')} /> : undefined
            }
          />
        ))}
      </RowGroup>
      {cars.some(({ isNew }) => isNew) ? (
        <NoticeBanner message={t('historyImport.ownershipHint')} />
      ) : null}
      <RowGroup>
        <UndoRow
          title={t('historyImport.undo.thisImport')}
          subtitle={t('historyImport.undo.alsoLater')}
          isUndoing={isUndoing}
          onPress={() => requestUndo(importId, onUndone)}
        />
      </RowGroup>
      <RowIssueSections draft={draft} />
    </StepFrame>
  );
}
