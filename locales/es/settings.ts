import type * as en from '../en/settings';

export const settings: typeof en.settings = {
  title: 'Ajustes',
  regionSection: 'Región',
  defaultsSection: 'Preferencias',
  fuelSection: 'Unidades de combustible',
  dataSection: 'Tus datos',
  aboutSection: 'Acerca de',
  distance: 'Distancia',
  defaultCar: 'Coche principal',
  volumeUnit: 'Volumen',
  fuelEconomy: 'Consumo',
  electricEconomy: 'Consumo eléctrico',
  automatic: 'Auto',
  automaticDetail: 'Según tu país y cada coche',
  exportBackup: 'Exportar copia',
  importBackup: 'Importar copia',
  lastExport: 'Última exportación: {{date}}',
  neverExported: 'Nunca exportada',
  importHistory: 'Importar de otra app',
  importHistoryDetail: 'Fuelio, Drivvo u hoja de cálculo',
  onlyCopy:
    'Este teléfono tiene la única copia. Nada más guarda tus datos, así que expórtalos de vez en cuando.',
  privacy: 'Privacidad',
  version: 'Versión',
};
