export const backup = {
  tasks: {
    exporting: {
      title: 'Packing your backup',
      message: 'Keep Leeway open. You choose where the file goes as soon as it is ready.',
    },
    checking: {
      title: 'Checking the backup',
      message: 'Every record and file is checked. Nothing on this phone changes yet.',
    },
    restoring: {
      title: 'Restoring',
      message: 'Keep Leeway open. Your current data stays until the whole backup is in.',
    },
  },
  summary: {
    carCount: 'Cars',
    entryCount: 'Fills and costs',
    documentCount: 'Documents',
    receiptCount: 'Receipts',
    latestEntryDate: 'Latest entry',
  },
  receiptsOmitted: 'This backup was made without receipts.',
  missingFiles_one:
    '1 photo or PDF was already missing from the phone, so it is not in this backup.',
  missingFiles_other:
    '{{count}} photos or PDFs were already missing from the phone, so they are not in this backup.',
  failureDetail: 'Details: {{detail}}',
  keepData: 'Keep my data',
};
