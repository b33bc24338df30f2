import type * as en from '../en/picture';

export const picture: typeof en.picture = {
  title: 'Imagen',
  change: 'Cambiar la imagen',
  photo: 'Tu foto',
  usePhoto: 'Usar una foto',
  changePhoto: 'Cambiar foto',
  removePhoto: 'Quitar foto',
  bodyStyle: 'Carrocería',
  bodyStyles: {
    hatchback: 'Compacto',
    saloon: 'Berlina',
    estate: 'Familiar',
    suv: 'SUV',
    pickup: 'Pick-up',
    van: 'Furgoneta',
  },
  paint: 'Color',
  paints: {
    white: 'Blanco',
    silver: 'Plata',
    grey: 'Gris',
    black: 'Negro',
    navy: 'Azul oscuro',
    blue: 'Azul',
    teal: 'Turquesa',
    green: 'Verde',
    yellow: 'Amarillo',
    orange: 'Naranja',
    red: 'Rojo',
    brown: 'Marrón',
  },
};
