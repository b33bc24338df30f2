export const attachments = {
  sources: { camera: 'Camera', photos: 'Photos', files: 'Files' },
  prompts: {
    document: {
      title: 'Add a photo or PDF',
      message: 'Up to 20 MB each, kept on this phone.',
    },
    car: {
      title: 'Add a photo of your car',
      message: 'It is kept on this phone, and its location is removed.',
    },
    receipt: {
      title: 'Add a receipt',
      message: 'A photo or a PDF, kept on this phone. A photo’s location is removed.',
    },
  },
  addAsDocument: 'Add as a document',
  addAsReceipt: 'Add as a receipt',
  adding: 'Adding…',
  rejected_one: 'That file was not added',
  rejected_other: '{{count}} files were not added',
  rejections: {
    tooLarge: '{{name}} is over 20 MB.',
    unsupportedType: '{{name}} is not a photo or a PDF.',
    notPhoto: '{{name}} is not a photo.',
    unreadable: '{{name}} is damaged or could not be read.',
    storageFull: '{{name}} does not fit. Free some space on this phone and try again.',
  },
};
