import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import type { RowIssue } from '@/domain/historyImport/rowIssue';
import type { ImportDraft } from '@/hooks/historyImport/useHistoryImport';
import { BottomSheet } from '../common/overlays/BottomSheet';
import { ListRow } from '../common/rows/ListRow';
import { RowGroup } from '../common/rows/RowGroup';
import { RowGroupItem } from '../common/rows/RowGroupItem';
import { SectionTitle } from '../common/SectionTitle';
import { RowIssueRow, type RowIssueKind } from './RowIssueRow';
import { useCountText } from '@/hooks/historyImport/useCountText';

const INLINE_ISSUE_COUNT = 5;

interface RowIssueSectionProps {
  kind: RowIssueKind;
  issues: RowIssue[];
}

/** Shows the first issues. A virtualized sheet lists all of them, which can be thousands. */
function RowIssueSection({ kind, issues }: RowIssueSectionProps): ReactNode {
  const describeCount = useCountText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (issues.length === 0) return null;
  const title = describeCount(kind, issues.length);
  return (
    <>
      <SectionTitle title={title} />
      <RowGroup>
        {issues.slice(0, INLINE_ISSUE_COUNT).map((issue, index) => (
          <RowIssueRow key={index} kind={kind} issue={issue} />
        ))}
        {issues.length > INLINE_ISSUE_COUNT ? (
          <ListRow
            title={describeCount('showAll', issues.length)}
            onPress={() => setIsSheetOpen(true)}
          />
        ) : null}
      </RowGroup>
      {isSheetOpen ? (
        <BottomSheet title={title} onClose={() => setIsSheetOpen(false)}>
          <BottomSheetFlatList
            data={issues}
            renderItem={({ item, index }) => (
              <RowGroupItem isFirst={index === 0} isLast={index === issues.length - 1}>
                <RowIssueRow kind={kind} issue={item} />
              </RowGroupItem>
            )}
          />
        </BottomSheet>
      ) : null}
    </>
  );
}

interface RowIssueSectionsProps {
  draft: ImportDraft;
}

export function RowIssueSections({ draft }: RowIssueSectionsProps): ReactNode {
  return (
    <>
      <RowIssueSection kind="skippedRows" issues={draft.history.skippedRows} />
      <RowIssueSection kind="rowWarnings" issues={draft.plan.rowWarnings} />
    </>
  );
}
