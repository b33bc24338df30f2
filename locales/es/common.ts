import type * as en from '../en/common';

export const common: typeof en.common = {
  appName: 'Leeway',
  back: 'Atrás',
  close: 'Cerrar',
  cancel: 'Cancelar',
  done: 'Hecho',
  next: 'Siguiente',
  keep: 'Conservar',
  retry: 'Reintentar',
  search: 'Buscar',
  closeSearch: 'Cerrar la búsqueda',
  noMatches: 'No hay resultados',
  loading: 'Cargando',
  today: 'Hoy',
  choose: 'Elegir',
  clearField: 'Borrar {{label}}',
  allCars: 'Todos',
  car: 'Coche',
  date: 'Fecha',
  note: 'Nota',
  currency: 'Moneda',
  openSettings: 'Abrir ajustes',
  discardTitle: '¿Descartar los cambios?',
  discardMessage: 'Lo que has escrito no se ha guardado.',
  discard: 'Descartar',
  keepEditing: 'Seguir editando',
};

export const tabs: typeof en.tabs = {
  Home: 'Inicio',
  Garage: 'Garaje',
  Story: 'Historia',
  Documents: 'Papeles',
  Insights: 'Análisis',
};

export const errors: typeof en.errors = {
  actionFailed: 'No se ha podido completar. No ha cambiado nada',
  storageFull: 'El teléfono no tiene espacio. Libera un poco y vuelve a intentarlo.',
  readTitle: 'No se ha podido cargar',
  readMessage: 'Tus datos no han cambiado.',
  databaseTitle: 'No se han podido abrir tus datos',
  databaseMessage:
    'No se ha borrado nada. Comprueba que queda espacio en el teléfono y vuelve a intentarlo.',
  newerDatabaseTitle: 'Leeway necesita actualizarse',
  newerDatabaseMessage:
    'Tus datos se guardaron con una versión más reciente. Actualiza la app para abrirlos. No se ha borrado nada.',
  crashTitle: 'Algo ha fallado',
  crashMessage: 'Todo lo que guardaste sigue en este teléfono.',
};

export const validation: typeof en.validation = {
  amountRequired: 'Escribe un importe',
  amountInvalid: 'Escribe un importe mayor que 0',
  amountDecimals: 'Usa 2 decimales como máximo',
  wholeNumber: 'Escribe un número entero',
  aboveZero: 'Escribe un número mayor que 0',
  tooLarge: 'Ese número es demasiado grande',
  noteTooLong: 'Usa 2000 caracteres como máximo',
  dateRequired: 'Elige una fecha',
  futureDate: 'La fecha no puede ser futura',
};

export const units: typeof en.units = {
  distance: { km: 'Kilómetros', mi: 'Millas' },
  quantity: { L: 'Litros', gal: 'Galones de EE. UU.', kWh: 'kWh' },
  economy: {
    litresPer100Km: 'L/100\u00A0km',
    mpgUk: 'mpg\u00A0(UK)',
    mpgUs: 'mpg\u00A0(US)',
    kwhPer100Km: 'kWh/100\u00A0km',
    milesPerKwh: 'mi/kWh',
  },
};

export const entryTypes: typeof en.entryTypes = {
  fill: 'Repostaje',
  service: 'Taller',
  insurance: 'Seguro',
  tax: 'Impuesto',
  toll: 'Peaje',
  parking: 'Aparcamiento',
  payment: 'Cuota',
  other: 'Otro',
};

export const documentKinds: typeof en.documentKinds = {
  registration: 'Permiso de circulación',
  insurance: 'Seguro',
  inspection: 'ITV',
  other: 'Otro',
};
