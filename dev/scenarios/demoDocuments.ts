import { addCalendarDays, addCalendarMonths, type CalendarDate } from '@/domain/calendarDate';
import { getToday, type AppContext } from '@/operations/appContext';
import { createFormPdf } from './files/createFormPdf';
import { createFormPhoto } from './files/createFormPhoto';
import { seedDocument, type DocumentSeed } from './seedDocument';

interface DemoCarIds {
  leasedCarId: string;
  financedCarId: string;
}

export function createInsuranceSeed(
  vehicle: string,
  coverage: string,
  expiresAt: CalendarDate,
): DocumentSeed {
  const certificate = createFormPdf({
    title: 'Certificado de seguro',
    fields: {
      Aseguradora: 'Mutua del Ejemplo',
      'Número de póliza': `AU-${expiresAt.replaceAll('-', '')}-07`,
      Vehículo: vehicle,
      Cobertura: coverage,
      'En vigor hasta': expiresAt.split('-').reverse().join('/'),
      'Asistencia en carretera': '900 000 000',
    },
  });
  return { kind: 'insurance', expiresAt, note: coverage, fileContents: [certificate] };
}

export async function seedDemoDocuments(
  context: AppContext,
  { leasedCarId, financedCarId }: DemoCarIds,
): Promise<void> {
  const today = getToday(context);
  const renewalDate = addCalendarDays(today, 126);
  const registrationPhoto = createFormPhoto('registrationFront');
  const leasedCarSeeds: DocumentSeed[] = [
    createInsuranceSeed('SEAT León', 'Todo riesgo con franquicia', addCalendarMonths(today, 12)),
    { kind: 'registration', fileContents: [registrationPhoto] },
  ];
  const financedCarSeeds: DocumentSeed[] = [
    createInsuranceSeed('Renault Clio', 'Terceros ampliado', renewalDate),
    createInsuranceSeed('Renault Clio', 'Terceros ampliado', addCalendarMonths(renewalDate, -12)),
    {
      kind: 'inspection',
      expiresAt: addCalendarDays(today, 291),
      fileContents: [createFormPhoto('inspection')],
    },
    {
      kind: 'registration',
      fileContents: [registrationPhoto, createFormPhoto('registrationBack')],
    },
  ];
  for (const seed of leasedCarSeeds) await seedDocument(context, leasedCarId, seed);
  for (const seed of financedCarSeeds) await seedDocument(context, financedCarId, seed);
}
