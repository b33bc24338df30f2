export const insights = {
  overline: 'Costs and economy',
  archivedCar: 'Archived',
  noConversion: 'Each currency is charted separately. No conversion is made.',
  window: {
    label: 'Period',
    name: {
      oneMonth: '1 month',
      threeMonths: '3 months',
      twelveMonths: '12 months',
      allTime: 'All time',
      custom: 'Custom range',
    },
    shortName: {
      oneMonth: '1M',
      threeMonths: '3M',
      twelveMonths: '12M',
      allTime: 'All',
      custom: 'Custom',
    },
    from: 'From',
    to: 'To',
  },
  totalCost: {
    title: 'Total cost',
    grouping: 'Grouping',
    groupings: { month: 'By month', year: 'By year' },
  },
  runningCost: {
    title: 'Running cost',
    caption: '{{amount}} over {{distance}}, without payments',
    unit: { km: '/100\u00A0km', mi: '/mile' },
    rate: { km: '{{amount}} per 100\u00A0km', mi: '{{amount}} per mile' },
    noReadings: {
      reason: 'Need two odometer readings',
      hint: 'They tell Leeway how far you drove in this period.',
    },
    noCosts: {
      reason: 'No costs between your readings',
      hint: 'A cost counts once there is a reading before and after it. Payments are left out.',
    },
  },
  economy: {
    title: { L: 'Fuel economy', kWh: 'Electric economy' },
    caption_one: 'Between two full fills',
    caption_other: 'Average of {{countText}} fills',
    needTwoFills: 'Need two full fills',
    hint: {
      L: 'Log two in a row in this period, with the odometer and the quantity.',
      kWh: 'Charge to your usual limit twice in a row, and log the odometer and the kWh.',
    },
  },
  summary: {
    headline: '{{title}} chart: {{figure}}.',
    highest: 'Highest: {{valueText}}, {{label}}.',
    lowest: 'Lowest: {{valueText}}, {{label}}.',
  },
  empty: {
    title: 'Nothing to chart yet',
    noCarMessage: 'Add a car, and the fills and costs you log turn into charts here.',
    noEntriesMessage: 'Log a fill or a cost whenever you like. One is enough to start.',
    logEntry: 'Log a fill or cost',
    windowTitle: 'Nothing in this period',
    windowMessage: 'Your fills and costs are on other dates.',
    showAllTime: 'Show all time',
  },
};
