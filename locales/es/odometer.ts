import type * as en from '../en/odometer';

export const odometer: typeof en.odometer = {
  label: 'Kilometraje',
  today: 'Kilometraje de hoy',
  update: 'Anotar kilometraje',
  save: 'Guardar lectura',
  saved: 'Lectura guardada',
  required: 'Escribe la lectura',
  last: 'Última: {{distance}} el {{date}}',
  since: '{{distance}} desde el {{date}}',
  notDriven: 'No he conducido desde entonces',
  lowerThanEarlier: 'Lectura menor que una anterior',
  higherThanLater: 'Lectura mayor que una posterior',
  valueOnDate: '{{distance}} el {{date}}',
  openEntry: 'Editar ese registro',
  openReading: 'Editar esa lectura',
  savedBelowLatest: 'Guardada. La lectura más alta de hoy sigue siendo {{distance}}',
  anomalyTitle: '¿Son {{distance}}?',
  anomalyMessages: {
    jump: 'Entre los {{distance}} del {{date}} y los {{other}} del {{otherDate}} hay {{difference}}. Puede que una cifra esté mal.',
    termStart:
      'Los {{distance}} del {{date}} no encajan con un contrato que empieza con {{other}} el {{otherDate}}. Revisa las cifras y las fechas.',
    unchanged:
      'El repostaje del {{otherDate}} tiene el mismo kilometraje, así que los dos contarían como uno.',
  },
  keepBoth: 'Las dos son correctas',
  replaceOther: 'Sustituir {{other}}',
  ignoreOther: 'Dejar de usar {{other}}',
  removeOther: 'Quitar {{other}} del {{otherDate}}',
  correctValue: 'Corregir',
  outOfOrderTitle: '¿{{distance}} o {{other}}?',
  outOfOrderMessage:
    'Los {{distance}} del {{date}} superan la lectura posterior de {{other}} del {{otherDate}}. Si los usas, Historia marcará esa lectura como no usada.',
  useValue: 'Usar {{distance}}',
  keepOther: 'Mantener {{other}}',
  delete: 'Eliminar lectura',
  replaceTitle: '¿Sustituir la lectura del {{date}}?',
  replaceMessage_one: 'Ese día ya anotaste {{first}}. En su lugar quedarán {{distance}}.',
  replaceMessage_other:
    'Ese día ya anotaste {{first}} y {{second}}. En su lugar quedarán {{distance}}.',
  deleteTitle: '¿Eliminar esta lectura?',
  deleteMessage: 'El kilometraje saldrá de las lecturas que queden.',
  deleted: 'Lectura eliminada',
};
