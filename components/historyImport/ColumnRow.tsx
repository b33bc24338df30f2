import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  COLUMN_ROLES,
  isCostRole,
  type ColumnRole,
} from '@/domain/historyImport/mapping/columnMapping';
import type { ColumnSample } from '@/domain/historyImport/parsedHistory';
import { joinDetails } from '@/utils/text';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/rows/ListRow';
import { OptionPicker } from '../common/overlays/OptionPicker';
import { StatusChip } from '../common/StatusChip';
import { abbreviateCell } from './abbreviateCell';

interface ColumnRowProps {
  sample: ColumnSample;
  /** Null for a column that is left out. */
  role: ColumnRole | null;
  onChange: (role: ColumnRole | null) => void;
}

export function ColumnRow({ sample, role, onChange }: ColumnRowProps): ReactNode {
  const { t } = useTranslation();
  const getRoleLabel = (value: ColumnRole | null): string =>
    isCostRole(value)
      ? t('historyImport.costColumn', { type: t(`entryTypes.${value}`) })
      : t(`historyImport.fields.${value ?? 'none'}`);
  const options = [null, ...COLUMN_ROLES].map((value) => ({ value, label: getRoleLabel(value) }));
  const title =
    abbreviateCell(sample.header) || t('historyImport.columnNumber', { number: sample.index + 1 });
  return (
    <OptionPicker title={title} options={options} value={role} onSelect={onChange}>
      {(openSheet) => (
        <ListRow
          aria-label={`${title}, ${getRoleLabel(role)}`}
          title={title}
          subtitle={joinDetails(...sample.values.map(abbreviateCell))}
          subtitleLineCount={1}
          trailing={
            <StatusChip
              tone={role ? 'success' : 'neutral'}
              label={isCostRole(role) ? t(`entryTypes.${role}`) : getRoleLabel(role)}
            />
          }
          accessory={<Icon name="chevron-down" size={18} color="onSurfaceVariant" />}
          onPress={openSheet}
        />
      )}
    </OptionPicker>
  );
}
