import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLUMN_FIELDS, type ColumnField } from '@/domain/historyImport/importOptions';
import type { ColumnSample } from '@/domain/historyImport/parsedHistory';
import { joinDetails } from '@/utils/text';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { OptionPicker } from '../common/OptionPicker';
import { StatusChip } from '../common/StatusChip';
import { abbreviateCell } from './abbreviateCell';

interface ColumnRowProps {
  sample: ColumnSample;
  /** Null for a column that is left out. */
  field: ColumnField | null;
  onChange: (field: ColumnField | null) => void;
}

export function ColumnRow({ sample, field, onChange }: ColumnRowProps): ReactNode {
  const { t } = useTranslation();
  const getFieldLabel = (value: ColumnField | null): string =>
    t(`historyImport.fields.${value ?? 'none'}`);
  const options = [null, ...COLUMN_FIELDS].map((value) => ({ value, label: getFieldLabel(value) }));
  const title =
    abbreviateCell(sample.header) || t('historyImport.columnNumber', { number: sample.index + 1 });
  return (
    <OptionPicker title={title} options={options} value={field} onSelect={onChange}>
      {(openSheet) => (
        <ListRow
          aria-label={`${title}, ${getFieldLabel(field)}`}
          title={title}
          subtitle={joinDetails(...sample.values.map(abbreviateCell))}
          subtitleLineCount={1}
          trailing={
            <StatusChip tone={field ? 'success' : 'neutral'} label={getFieldLabel(field)} />
          }
          accessory={<Icon name="chevron-down" size={18} color="onSurfaceVariant" />}
          onPress={openSheet}
        />
      )}
    </OptionPicker>
  );
}
