export const attachments = {
  sources: { camera: 'Camera', photos: 'Photos', files: 'Files' },
  prompts: {
    document: {
      title: 'Add a photo or PDF',
      message: 'Up to 20 MB each, kept on this phone.',
    },
    receipt: {
      title: 'Add a receipt',
      message: 'The photo stays on this phone, without its location.',
    },
  },
  adding: 'Adding…',
  rejected_one: 'That file was not added',
  rejected_other: '{{count}} files were not added',
  rejections: {
    tooLarge: '{{name}} is over 20 MB.',
    unsupportedType: '{{name}} is not a photo or a PDF.',
    notImage: '{{name}} is not a photo.',
    unreadable: '{{name}} is damaged or could not be read.',
    storageFull: '{{name}} does not fit. Free some space on this phone and try again.',
  },
};

export const receipt = {
  title: 'Receipt',
  view: 'View receipt',
  viewHint: 'Tap to view',
  remove: 'Remove receipt',
};

export const permissions = {
  camera: {
    title: 'Camera access is off',
    message: 'Allow Leeway to use the camera in your phone’s settings, then try again.',
  },
  photos: {
    title: 'Photo access is off',
    message: 'Allow Leeway to see your photos in your phone’s settings, then try again.',
  },
  location: {
    title: 'Location access is off',
    message:
      'Allow it in your phone’s settings to see how far each station is. Your location never leaves this phone.',
  },
  notifications: {
    title: 'Notifications are off',
    message: 'Allow notifications for Leeway in your phone’s settings to get reminders.',
  },
};

export const documents = {
  overline: 'Kept on this phone',
  add: 'Add document',
  addFirst: 'Add its first document',
  addFirstFor: 'Add its first document, {{car}}',
  archivedCar: '{{car}} · Archived',
  emptyTitle: 'Your papers, always with you',
  emptyMessage:
    'Keep the insurance, registration and inspection here. They open offline, and Leeway reminds you before one expires.',
  noCarMessage: 'Add a car, then keep its insurance, registration and inspection here.',
  photoCount_one: '1 photo',
  photoCount_other: '{{count}} photos',
  pdfCount_one: 'PDF',
  pdfCount_other: '{{count}} PDFs',
  statuses: { valid: 'Valid', expired: 'Expired', noExpiry: 'No expiry', replaced: 'Replaced' },
  daysLeft_zero: 'Last day',
  daysLeft_one: '1 day left',
  daysLeft_other: '{{count}} days left',
};

export const documentEditor = {
  editTitle: 'Edit document',
  addFile: 'Add a photo or PDF',
  fileOptional: 'Optional: the expiry date alone is enough',
  removeFile: 'Remove file {{position}}',
  kind: 'Kind',
  expires: 'Expires',
  clearExpiry: 'Remove the expiry date',
  contentRequired: 'Add a photo or PDF, or choose an expiry date',
  replacesExpired: 'Replaces the {{document}} that expired on {{date}}',
  replacesValid: 'Replaces the {{document}} that expires on {{date}}',
  expiryNeeded: 'To replace the previous {{document}}, choose an expiry date after {{date}}',
  alreadyReplaced: 'Kept as replaced: this car has a later one, until {{date}}',
  kindNames: {
    registration: 'registration',
    insurance: 'insurance',
    inspection: 'inspection',
    other: 'document',
  },
  save: 'Save document',
  saved: 'Document saved',
  delete: 'Delete document',
  deleteTitle: 'Delete this document?',
  deleteMessage: 'Its files and reminders go with it. This cannot be undone.',
  deleted: 'Document deleted',
};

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

export const recoveredPhoto = {
  title: 'Your photo is still here',
  message: 'Your phone closed Leeway while the camera was open. Where does the photo go?',
  addToDocument: 'Add as a document',
  addToEntry: 'Add as a receipt',
  discardTitle: 'Discard the photo?',
  discardMessage: 'It has not been saved anywhere.',
};

export const reminders = {
  title: 'Reminders',
  detail: 'Before documents, terms and services are due',
  denied: 'Notifications are off in your phone’s settings',
  failedTitle: 'Saved, but its reminders could not be set',
  failedMessage: 'Leeway will try again the next time you open it.',
  document: {
    title_one: '{{car}} {{document}} expires tomorrow',
    title_other: '{{car}} {{document}} expires in {{count}} days',
    body: 'It is valid until {{date}}.',
  },
  term: {
    title_other: 'The term for {{car}} ends in {{count}} days',
    body: 'Its last day is {{date}}.',
  },
  service: {
    title_zero: '{{car}} is due for a service today',
    title_other: '{{car}} is due for a service in {{count}} days',
    body: 'The service date is {{date}}.',
  },
};
