export const csvExport = {
  title: 'Export as CSV',
  detail: 'Fills and costs, for a spreadsheet',
  preparing: 'Preparing the file',
  allCars: 'All cars',
  noEntries: 'Nothing to export yet',
  noEntriesDetail: 'Log a fill or a cost first.',
};
