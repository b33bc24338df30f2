import { updateCar } from '@/database/cars';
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
  const policy = {
    provider: 'Mutua del Ejemplo',
    policyNumber: `AU-${expiresAt.replaceAll('-', '')}-07`,
    assistancePhone: '900 000 000',
  };
  const certificate = createFormPdf({
    title: 'Certificado de seguro',
    fields: {
      Aseguradora: policy.provider,
      'Número de póliza': policy.policyNumber,
      Vehículo: vehicle,
      Cobertura: coverage,
      'En vigor hasta': expiresAt.split('-').reverse().join('/'),
      'Asistencia en carretera': policy.assistancePhone,
    },
  });
  return { ...policy, kind: 'insurance', expiresAt, note: coverage, fileContents: [certificate] };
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
    {
      title: 'GAP cover',
      provider: 'Seguros Modelo',
      policyNumber: 'GAP-000417',
      expiresAt: addCalendarMonths(today, 24),
    },
    {
      kind: 'contract',
      title: 'Lease contract',
      fileContents: [
        createFormPdf({ title: 'Contrato de renting', fields: { Vehículo: 'SEAT León' } }),
      ],
    },
    { kind: 'registration', fileContents: [registrationPhoto] },
  ];
  const predecessorId = await seedDocument(
    context,
    financedCarId,
    createInsuranceSeed('Renault Clio', 'Terceros ampliado', addCalendarMonths(renewalDate, -12)),
  );
  const financedCarSeeds: DocumentSeed[] = [
    { ...createInsuranceSeed('Renault Clio', 'Terceros ampliado', renewalDate), predecessorId },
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
  updateCar(context.database, leasedCarId, { plate: '0000 AAA', vin: 'VSSZZZKLZTR000001' });
  updateCar(context.database, financedCarId, { plate: '0001 AAA' });
  await seedDocument(context, null, {
    kind: 'licence',
    expiresAt: addCalendarDays(today, 21),
    fileContents: [createFormPhoto('licenceFront'), createFormPhoto('licenceBack')],
  });
  for (const seed of leasedCarSeeds) await seedDocument(context, leasedCarId, seed);
  for (const seed of financedCarSeeds) await seedDocument(context, financedCarId, seed);
}
