export const units = {
  distance: { km: 'Kilometres', mi: 'Miles' },
  quantity: { L: 'Litres', gal: 'US gallons', kWh: 'kWh' },
  percent: '{{percent}}%',
  economy: {
    litresPer100Km: 'L/100\u00A0km',
    mpgUk: 'UK\u00A0mpg',
    mpgUs: 'US\u00A0mpg',
    kwhPer100Km: 'kWh/100\u00A0km',
    milesPerKwh: 'mi/kWh',
  },
};
