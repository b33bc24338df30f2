export const region = {
  country: 'Country',
  province: 'Province',
  noProvince: 'No province',
  noProvinceDetail: 'Turns fuel prices off',
  useLocation: 'Use my location',
  useLocationDetail: 'For distances, on this phone',
};
