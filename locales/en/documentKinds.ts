export const documentKinds = {
  registration: 'Registration',
  insurance: 'Insurance',
  inspection: 'Inspection',
  other: 'Other',
};
