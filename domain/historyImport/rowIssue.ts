export type SkipReason =
  | 'missingDate'
  | 'invalidDate'
  | 'futureDate'
  | 'noContent'
  | 'invalidAmount'
  | 'amountTooLarge'
  | 'income'
  | 'template'
  | 'excluded'
  | 'unknownCurrency'
  | 'extraCells'
  | 'otherTable'
  | 'unknownSection';

export type WarningReason =
  | 'unreadableAmount'
  | 'invalidOdometer'
  | 'odometerOutOfOrder'
  | 'odometerConflict'
  | 'odometerJump'
  | 'secondReading'
  | 'secondPurchase'
  | 'loggedPayment'
  | 'invalidQuantity'
  | 'unsupportedUnit'
  | 'noteTruncated';

export interface RowLocation {
  /** The one-based line on which the row starts. */
  line: number;
  /** Set in a workbook with several sheets. */
  sheet?: string;
}

export interface RowIssue<Reason = SkipReason | WarningReason> extends RowLocation {
  reason: Reason;
  /** The text of the cell at fault. */
  value?: string;
}

export function createRowIssue<Code>(
  row: RowLocation,
  reason: Code,
  value?: string,
): RowIssue<Code> {
  return { line: row.line, sheet: row.sheet, reason, value };
}

/** Sorts by sheet and line, and lists once an issue that several entries of one line share. */
export function mergeRowIssues<Issue extends RowIssue>(issues: Issue[]): Issue[] {
  const issuesByKey = new Map(issues.map((issue) => [JSON.stringify(issue), issue]));
  return [...issuesByKey.values()].sort(({ sheet = '', line }, other) =>
    sheet === (other.sheet ?? '') ? line - other.line : sheet.localeCompare(other.sheet ?? ''),
  );
}
