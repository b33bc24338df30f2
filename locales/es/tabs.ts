import type * as en from '../en/tabs';

export const tabs: typeof en.tabs = {
  Home: 'Inicio',
  Garage: 'Garaje',
  Story: 'Historia',
  Documents: 'Papeles',
  Insights: 'Análisis',
};
