import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordCountText } from '@/hooks/historyImport/useCountText';
import { usePastImports, useUndoImport } from '@/hooks/historyImport/useUndoImport';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/utils/text';
import { OptionPicker } from '../common/overlays/OptionPicker';
import { abbreviateCell } from './abbreviateCell';
import { UndoRow } from './UndoRow';

/** Lists the imports that can be undone. Renders nothing when there are none. */
export function PastImportsRow(): ReactNode {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const describeRecordCounts = useRecordCountText();
  const { data: pastImports = [] } = usePastImports();
  const { isUndoing, requestUndo } = useUndoImport();
  const title = t('historyImport.undo.anImport');
  const options = pastImports.map(({ importId, fileName, date, ...counts }) => ({
    value: importId,
    icon: 'document-text' as const,
    label: abbreviateCell(fileName),
    description: joinDetails(
      formatCalendarDate(date, 'dayMonthYear'),
      describeRecordCounts(counts),
    ),
  }));
  const [latestImport] = options;
  if (!latestImport) return null;
  return (
    <OptionPicker title={title} options={options} onSelect={(importId) => requestUndo(importId)}>
      {(openSheet) => (
        <UndoRow
          title={title}
          subtitle={t('historyImport.undo.latest', { file: latestImport.label })}
          isUndoing={isUndoing}
          onPress={openSheet}
        />
      )}
    </OptionPicker>
  );
}
