export const tabs = {
  Home: 'Home',
  Garage: 'Garage',
  Story: 'Story',
  Documents: 'Documents',
  Insights: 'Insights',
};
