import { addCalendarDays } from '@/domain/calendarDate';

const LAST_DATE = '2026-12-20';
const MAX_SPAN_DAYS = 7_000;
const MAX_INTERVAL_DAYS = 12;
const DISTANCE_PER_FILL = 310;

interface SampleFill {
  date: string;
  odometer: number;
  litres: number;
  unitPrice: number;
  total: string;
}

function createSampleFills(fillCount: number): SampleFill[] {
  const intervalDays = Math.min(MAX_INTERVAL_DAYS, MAX_SPAN_DAYS / fillCount);
  return Array.from({ length: fillCount }, (_, index) => {
    const litres = (1_800 + ((index * 371) % 900)) / 100;
    const unitPrice = (1_419 + ((index * 53) % 200)) / 1_000;
    return {
      date: addCalendarDays(LAST_DATE, -Math.floor((fillCount - 1 - index) * intervalDays)),
      odometer: 42_000 + index * DISTANCE_PER_FILL,
      litres,
      unitPrice,
      total: (litres * unitPrice).toFixed(2),
    };
  });
}

/** A Fuelio export with `fillCount` fills, three costs, one skipped row and one unordered reading. */
export function createFuelioText(fillCount: number, carName = 'Octavia'): string {
  return [
    '"## Vehicle"',
    'Name,DistUnit,FuelUnit,Make,Model,Year',
    `${carName},0,0,Škoda,Octavia,2019`,
    '"## Log"',
    'Data,Odo (km),Fuel (litres),Full,Price (optional),Notes (optional),Missed',
    ...createSampleFills(fillCount)
      .map(
        ({ date, odometer, litres, total }) =>
          `"${date} 08:30","${odometer}","${litres}","1","${total}","","0"`,
      )
      .reverse(),
    '"## Costs"',
    'CostTitle,Date,Odo,CostTypeID,Notes,Cost,isTemplate,isIncome',
    'Oil and filters,2026-11-02,4200,1,,189.00,0,0',
    'Yearly policy,2026-03-01,0,31,,412.50,0,0',
    'Car wash,2026-03-09,0,6,,8.00,1,0',
    'Inspection,2026-05-14,0,1,,0.0,0,0',
  ].join('\n');
}

/** A Spanish spreadsheet with semicolons, decimal commas and day-first dates. */
export function createSpreadsheetText(fillCount: number): string {
  const rows = createSampleFills(fillCount).map(({ date, odometer, litres, unitPrice, total }) =>
    [
      date.split('-').reverse().join('/'),
      odometer,
      DISTANCE_PER_FILL,
      litres,
      unitPrice,
      total,
      'Alcalá',
    ]
      .join(';')
      .replaceAll('.', ','),
  );
  return ['Fecha;Km;Recorrido;Litros;Precio;Importe;Lugar', ...rows].join('\n');
}
