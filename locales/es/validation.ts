import type * as en from '../en/validation';

export const validation: typeof en.validation = {
  amountRequired: 'Escribe un importe',
  amountInvalid: 'Escribe un importe mayor que 0',
  amountDecimals: 'Usa 2 decimales como máximo',
  groupedAmount: {
    title: '¿{{amount}}?',
    message: 'Has escrito {{text}}, que se lee como miles y no como decimales.',
    confirm: 'Guardar {{amount}}',
  },
  wholeNumber: 'Escribe un número entero',
  aboveZero: 'Escribe un número mayor que 0',
  tooLarge: 'Ese número es demasiado grande',
  noteTooLong: 'Usa 2000 caracteres como máximo',
  dateRequired: 'Elige una fecha',
  dateTooEarly: 'La fecha no puede ser anterior a 1900',
  futureDate: 'La fecha no puede ser futura',
};
