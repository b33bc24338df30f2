import type * as en from '../en/erase';

export const erase: typeof en.erase = {
  title: 'Borrar todos los datos',
  confirmTitle: '¿Borrar todos los datos?',
  confirmMessage:
    'Se borrarán {{contents}} de este teléfono, con todas las fotos, los avisos y los ajustes. No se puede deshacer.',
  confirmSettingsMessage:
    'No hay coches en este teléfono. Se restablecerán los ajustes y se borrarán los archivos que queden.',
  ownSnapshot: 'También se borra lo guardado para la copia del teléfono.',
  quarantine: 'También se borran los datos apartados.',
  foreignSnapshot: 'La copia que no has restaurado se conserva hasta que la descartes.',
  confirm: 'Borrar todo',
  exportFirst: 'Exportar antes',
  erasing: 'Borrando',
  erased: 'Datos borrados',
  incomplete:
    'Tus registros se han borrado, pero quedan restos. Abre Leeway de nuevo y vuelve a borrar.',
};
