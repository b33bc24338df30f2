import type * as en from '../en/region';

export const region: typeof en.region = {
  country: 'País',
  province: 'Provincia',
  noProvince: 'Ninguna',
  noProvinceDetail: 'Desactiva los precios del combustible',
  useLocation: 'Usar mi ubicación',
  useLocationDetail: 'Solo para ver distancias',
};
