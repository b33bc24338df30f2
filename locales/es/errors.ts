import type * as en from '../en/errors';

export const errors: typeof en.errors = {
  actionFailed: 'No se ha podido completar. No ha cambiado nada',
  damagedData: 'Parte de tus datos en este teléfono está dañada.',
  storageFull: 'El teléfono no tiene espacio. Libera un poco y vuelve a intentarlo.',
  readTitle: 'No se ha podido cargar',
  readMessage: 'Tus datos no han cambiado.',
  databaseTitle: 'No se han podido abrir tus datos',
  databaseMessage:
    'No se ha borrado nada. Comprueba que queda espacio en el teléfono y vuelve a intentarlo.',
  damagedTitle: 'Parte de tus datos está dañada',
  damagedMessage:
    'Leeway no puede leerlos todos, así que no puede crear otra copia. Puedes volver antes para apuntar tus últimos registros.',
  newerDatabaseTitle: 'Leeway necesita actualizarse',
  newerDatabaseMessage:
    'Tus datos se guardaron con una versión más reciente. Actualiza la app para abrirlos. No se ha borrado nada.',
  storageFullTitle: 'El teléfono no tiene espacio',
  storageFullMessage:
    'Tus datos siguen aquí. Libera espacio sin desinstalar Leeway y vuelve a intentarlo.',
  crashTitle: 'Algo ha fallado',
  crashMessage: 'Todo lo que guardaste sigue en este teléfono.',
};
