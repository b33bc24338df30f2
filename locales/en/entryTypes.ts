export const entryTypes = {
  fill: 'Fill',
  charge: 'Charge',
  service: 'Service',
  insurance: 'Insurance',
  tax: 'Tax',
  toll: 'Toll',
  parking: 'Parking',
  payment: 'Payment',
  other: 'Other',
};
