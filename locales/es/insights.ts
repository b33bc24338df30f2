import type * as en from '../en/insights';

export const insights: typeof en.insights = {
  overline: 'Gastos y consumo',
  archivedCar: 'Archivado',
  noConversion: 'Cada moneda tiene su propio gráfico. No se hace ninguna conversión.',
  window: {
    label: 'Periodo',
    name: {
      oneMonth: '1 mes',
      threeMonths: '3 meses',
      twelveMonths: '12 meses',
      allTime: 'Todo el historial',
      custom: 'Elegir fechas',
    },
    shortName: {
      oneMonth: '1M',
      threeMonths: '3M',
      twelveMonths: '12M',
      allTime: 'Todo',
      custom: 'Fechas',
    },
    from: 'Desde',
    to: 'Hasta',
  },
  totalCost: {
    title: 'Gasto total',
    grouping: 'Agrupación',
    groupings: { month: 'Por mes', year: 'Por año' },
    noAmounts: {
      reason: 'Sin importes en este periodo',
      hint: 'Sus registros son gratuitos o no se sabe su importe.',
    },
  },
  runningCost: {
    title: 'Coste de uso',
    caption: '{{amount}} en {{distance}}, sin cuotas',
    fuel: {
      only: 'Solo combustible, de repostaje a repostaje',
      withOtherCosts: 'Combustible {{fuelRate}} + otros {{otherRate}}, sin cuotas',
    },
    charging: {
      only: 'Solo electricidad, de carga a carga',
      withOtherCosts: 'Cargas {{fuelRate}} + otros {{otherRate}}, sin cuotas',
    },
    unit: { km: '/100\u00A0km', mi: '/milla' },
    rate: { km: '{{amount}} cada 100\u00A0km', mi: '{{amount}} por milla' },
    noReadings: {
      reason: 'Hacen falta dos lecturas',
      hint: 'Con el kilometraje, Leeway sabe cuánto has recorrido en este periodo.',
    },
    noCosts: {
      reason: 'No hay gastos entre tus lecturas',
      hint: 'Un gasto cuenta cuando hay una lectura antes y otra después. Las cuotas no se incluyen.',
    },
  },
  economy: {
    title: {
      liquid: 'Consumo',
      petrol: 'Consumo de gasolina',
      lpg: 'Consumo de GLP',
      electric: 'Consumo eléctrico',
    },
    caption: {
      L_one: 'Entre dos llenados',
      L_other: 'Media de {{countText}} repostajes',
      kWh_one: 'Entre dos cargas hasta tu límite habitual',
      kWh_other: 'Media de {{countText}} cargas',
    },
    twoFuels: 'Con dos combustibles, cada cifra es sobre toda la distancia recorrida.',
    twoFuelsExcluded:
      'Fuera de la media: {{names}}. Con dos combustibles, cada cifra es sobre toda la distancia recorrida.',
    estimate: 'unos {{economy}}',
    estimateBasis: {
      L: 'Estimación con {{countText}} repostajes en {{distance}}. Puede desviarse hasta un depósito.',
      kWh: 'Estimación con {{countText}} cargas en {{distance}}. Puede desviarse hasta una batería.',
    },
    needTwoFills: 'Hacen falta dos llenados',
    hint: {
      L: 'Anota dos seguidos en este periodo, con el kilometraje y la cantidad.',
      kWh: 'Carga dos veces seguidas hasta tu límite habitual y anota el kilometraje y los kWh.',
    },
  },
  charging: {
    title: 'Dónde cargas',
    source: { home: 'Casa', public: 'Pública', free: 'Gratis', other: 'Sin indicar' },
  },
  summary: {
    headline: 'Gráfico de {{title}}: {{figure}}.',
    highest: 'Máximo: {{valueText}}, {{label}}.',
    lowest: 'Mínimo: {{valueText}}, {{label}}.',
  },
  empty: {
    title: 'Aún no hay gráficos',
    noCarMessage: 'Añade un coche y aquí verás en gráficos los repostajes y gastos que anotes.',
    noEntriesMessage: 'Anota un repostaje o un gasto cuando quieras. Con uno basta para empezar.',
    logEntry: 'Anotar un gasto',
    noChargesMessage: 'Anota una carga o un gasto cuando quieras. Con uno basta para empezar.',
    logCharge: 'Anotar carga o gasto',
    windowTitle: 'Nada en este periodo',
    windowMessage: 'Tus registros son de otras fechas.',
    showAllTime: 'Ver todo',
  },
};
