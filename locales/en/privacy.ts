export const privacy = {
  overline: 'Your data stays',
  headline: 'On this phone',
  introduction:
    'Leeway has no account, no server, no ads and no tracking. We never see your cars, costs or documents.',
  sections: {
    outgoing: 'What leaves the phone',
    permissions: 'Only if you allow it',
    control: 'In your hands',
  },
  topics: {
    province: {
      title: 'Your province, in Spain',
      detail:
        'It goes to the Spanish government’s fuel price service, which also sees your IP address, as any website does.',
    },
    directions: {
      title: 'A station you ask directions to',
      detail: 'Its location goes to your maps app.',
    },
    sharing: {
      title: 'Files you share',
      detail:
        'Backups, spreadsheets and documents go only where you send them. They have no password.',
    },
    location: {
      title: 'Location',
      detail: 'Used on this phone to find nearby stations. It is never saved or sent.',
    },
    photos: {
      title: 'Camera and photos',
      detail: 'Leeway keeps only the ones you choose, without the place where they were taken.',
    },
    reminders: {
      title: 'Reminders',
      detail: 'Scheduled on this phone. They never show a note, an amount or a VIN.',
    },
    backups: {
      title: 'A cloud copy only if you ask',
      detail:
        'Your data is left out of iCloud and Google backups. If you keep a copy in this phone’s backup, that copy goes to your own account there. Android sends it only if the phone has a screen lock.',
    },
    transfer: {
      title: 'Moving to a new phone',
      detail:
        'From Android 12, a phone-to-phone transfer carries all your data. On an iPhone or Android 9 to 11, it carries only that copy.',
    },
    erasing: {
      title: 'Erase at any time',
      detail:
        '“Erase all data” in Settings removes everything, except files you have shared, backups your phone has already made and a copy you have not restored.',
    },
  },
  reviewPermissions: 'Review permissions',
};
