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
