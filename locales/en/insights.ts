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
    noAmounts: {
      reason: 'No amounts in this period',
      hint: 'Its entries are free, or their amount is not known.',
    },
  },
  runningCost: {
    title: 'Running cost',
    caption: '{{amount}} over {{distance}}, without payments',
    fuel: {
      only: 'Fuel only, measured from fill to fill',
      withOtherCosts: 'Fuel {{fuelRate}} + other {{otherRate}}, without payments',
    },
    charging: {
      only: 'Charging only, measured from charge to charge',
      withOtherCosts: 'Charging {{fuelRate}} + other {{otherRate}}, without payments',
    },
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
    title: {
      liquid: 'Fuel economy',
      petrol: 'Petrol economy',
      lpg: 'LPG economy',
      electric: 'Electric economy',
    },
    caption: {
      L_one: 'Between two full fills',
      L_other: 'Average of {{countText}} fills',
      kWh_one: 'Between two charges to your usual limit',
      kWh_other: 'Average of {{countText}} charges',
    },
    twoFuels: 'With two fuels, each figure is over all distance driven.',
    twoFuelsExcluded:
      'Not in the average: {{names}}. With two fuels, each figure is over all distance driven.',
    estimate: 'about {{economy}}',
    estimateBasis: {
      L: 'An estimate from {{countText}} fills over {{distance}}. It can be off by up to a tank.',
      kWh: 'An estimate from {{countText}} charges over {{distance}}. It can be off by up to a battery.',
    },
    needTwoFills: 'Need two full fills',
    hint: {
      L: 'Log two in a row in this period, with the odometer and the quantity.',
      kWh: 'Charge to your usual limit twice in a row, and log the odometer and the kWh.',
    },
  },
  charging: {
    title: 'Where you charge',
    source: { home: 'Home', public: 'Public', free: 'Free', other: 'Not stated' },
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
    noChargesMessage: 'Log a charge or a cost whenever you like. One is enough to start.',
    logCharge: 'Log a charge or cost',
    windowTitle: 'Nothing in this period',
    windowMessage: 'Your entries are on other dates.',
    showAllTime: 'Show all time',
  },
};
