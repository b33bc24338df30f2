import type * as en from '../en/csvExport';

export const csvExport: typeof en.csvExport = {
  title: 'Exportar a CSV',
  detail: 'Repostajes y gastos, para una hoja de cálculo',
  preparing: 'Preparando el archivo',
  allCars: 'Todos los coches',
  noEntries: 'Aún no hay nada que exportar',
  noEntriesDetail: 'Anota antes un repostaje o un gasto.',
};
