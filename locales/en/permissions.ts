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
