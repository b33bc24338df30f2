export const attachments = {
  sources: { camera: 'Camera', photos: 'Photos', files: 'Files' },
  prompts: {
    document: {
      title: 'Add a photo or PDF',
      message: 'Up to 20 MB each. They stay on this phone.',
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
  notifications: {
    title: 'Notifications are off',
    message: 'Allow notifications for Leeway in your phone’s settings to get reminders.',
  },
};
