import type * as en from '../en/termEnd';

export const termEnd: typeof en.termEnd = {
  title: 'Fin del contrato',
  question: '¿Qué pasó con el coche?',
  choices: 'Devuelto, prorrogado o comprado',
  outcomes: {
    returned: 'Devuelto',
    extended: 'Prorrogado',
    bought: 'Comprado',
  },
  hints: {
    returned: 'El coche pasa al archivo. Su historia y sus gastos se conservan.',
    extended: 'Escribe el límite de todo el contrato, desde su inicio original.',
    bought: 'El coche pasa a ser tuyo, sin límite de kilometraje ni más cuotas.',
  },
  submit: {
    returned: 'Archivar coche',
    extended: 'Prorrogar contrato',
    bought: 'Marcar como propio',
  },
  done: {
    returned: '{{car}} archivado',
    extended: 'Contrato de {{car}} prorrogado',
    bought: '{{car}} ya es tuyo',
  },
  finalReading: 'Lectura final',
  newEnd: 'Nuevo fin del contrato',
  newCap: 'Nuevo límite total',
  sameAllowance: 'Mismo límite mensual: {{distance}} en total',
  endNotLater: 'Elige una fecha posterior al fin actual',
  settlement: 'Liquidación estimada',
};
