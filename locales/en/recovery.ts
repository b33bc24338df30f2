export const recovery = {
  section: 'If that does not help',
  repairSection: 'To repair it',
  goBack: 'Go back for now',
  restoreSnapshot: 'Restore the copy from {{date}}',
  restoreFile: 'Restore a backup file',
  restoreFileDetail: 'A ZIP file exported from Leeway',
  startAgain: 'Start again',
  startAgainDetail: 'With an empty garage',
  startAgainTitle: 'Start again?',
  startAgainMessage:
    'Leeway opens empty. The unreadable data and your photos and PDFs are set aside, and stay in Settings until you delete them.',
  startAgainConfirm: 'Set aside and start',
  restoreTitle: 'Restore from {{date}}?',
  restoreMessage:
    'It holds {{contents}}, and nothing that you added later. The unreadable data is set aside, and stays in Settings until you delete it.',
  restoreConfirm: 'Set aside and restore',
  progress: { title: 'Recovering', message: 'Keep Leeway open. Nothing is deleted.' },
  open: 'Restore or start again',
  quarantine: {
    title: 'Data set aside',
    detail_one: '1 file from when your data could not be opened',
    detail_other: '{{count}} files from when your data could not be opened',
    message:
      'The data that could not be opened, and the photos and PDFs that no record uses now. Restoring a backup takes back the ones it needs.',
    share: 'Share as a ZIP file',
    delete: 'Delete for good',
    keep: 'Keep it',
    deleted: 'Data set aside deleted',
  },
};
