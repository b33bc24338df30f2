import type * as en from '../en/units';

export const units: typeof en.units = {
  distance: { km: 'Kilómetros', mi: 'Millas' },
  quantity: { L: 'Litros', gal: 'Galones de EE. UU.', kWh: 'kWh' },
  percent: '{{percent}}\u00A0%',
  economy: {
    litresPer100Km: 'L/100\u00A0km',
    mpgUk: 'mpg\u00A0(UK)',
    mpgUs: 'mpg\u00A0(US)',
    kwhPer100Km: 'kWh/100\u00A0km',
    milesPerKwh: 'mi/kWh',
  },
};
