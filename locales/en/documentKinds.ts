export const documentKinds = {
  registration: 'Registration',
  insurance: 'Insurance',
  inspection: 'Inspection',
  licence: 'Driving licence',
  roadTax: 'Road tax',
  contract: 'Contract',
  breakdown: 'Breakdown cover',
  other: 'Other',
};
