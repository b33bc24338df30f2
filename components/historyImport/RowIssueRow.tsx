import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TintedIcon } from '@/constants/icons';
import type { RowIssue } from '@/domain/historyImport/rowIssue';
import { joinDetails } from '@/utils/text';
import { ListRow } from '../common/rows/ListRow';
import { abbreviateCell } from './abbreviateCell';

export type RowIssueKind = 'skippedRows' | 'rowWarnings';

const ICONS: Record<RowIssueKind, TintedIcon> = {
  skippedRows: { icon: 'remove-circle', tint: 'slate' },
  rowWarnings: { icon: 'alert-circle', tint: 'orange' },
};

interface RowIssueRowProps {
  kind: RowIssueKind;
  issue: RowIssue;
}

export function RowIssueRow({
  kind,
  issue: { line, sheet, reason, value },
}: RowIssueRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      {...ICONS[kind]}
      title={joinDetails(sheet && abbreviateCell(sheet), t('historyImport.line', { line }))}
      subtitle={joinDetails(
        t(`historyImport.reasons.${reason}`),
        value && t('historyImport.quotedCell', { text: abbreviateCell(value) }),
      )}
    />
  );
}
