export const viewer = {
  title: 'Document',
  share: 'Share',
  edit: 'Edit',
  renew: 'Update date and files',
  validUntil: 'Valid until {{date}}',
  wasValidUntil: 'Was valid until {{date}}',
  addedOn: 'Added {{date}}',
  addReplacement: 'Add replacement',
  openCurrent: 'Open current',
  photo: 'Photo {{position}}',
  position: '{{position}} of {{fileCount}}',
  previousFile: 'Previous file',
  nextFile: 'Next file',
  noFileTitle: 'Only the date is saved',
  noFileMessage: 'Edit it to add a photo or PDF, and have it with you even offline.',
  deletedTitle: 'This document was deleted',
  deletedMessage: 'It is no longer on this phone.',
  seeDocuments: 'See your documents',
  errors: {
    locked: {
      title: 'This PDF is locked',
      message:
        'It needs a password. Share it to an app that can unlock it, or add a photo instead.',
    },
    damaged: {
      title: 'This file is damaged',
      message: 'It cannot be shown. Add it again from the original, or take a new photo.',
    },
    missing: {
      title: 'This file is missing',
      message: 'It is no longer on this phone. Add it again, or restore a backup that has it.',
    },
  },
};
