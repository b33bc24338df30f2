import type * as en from '../en/documentEditor';

export const documentEditor: typeof en.documentEditor = {
  editTitle: 'Editar documento',
  addFile: 'Añadir foto o PDF',
  fileOptional: 'Es opcional: basta con la fecha de caducidad',
  removeFile: 'Quitar el archivo {{position}}',
  kind: 'Tipo',
  expires: 'Caducidad',
  clearExpiry: 'Quitar la fecha de caducidad',
  contentRequired: 'Añade una foto o un PDF, o elige la fecha de caducidad',
  replacesExpired: 'Sustituye {{document}} que caducó el {{date}}',
  replacesValid: 'Sustituye {{document}} que caduca el {{date}}',
  expiryNeeded: 'Para sustituir {{document}} anterior, elige una caducidad posterior al {{date}}',
  alreadyReplaced: 'Se guarda como sustituido: este coche tiene otro posterior, hasta el {{date}}',
  kindNames: {
    registration: 'al permiso de circulación',
    insurance: 'al seguro',
    inspection: 'a la ITV',
    other: 'al documento',
  },
  save: 'Guardar documento',
  saved: 'Documento guardado',
  delete: 'Eliminar documento',
  deleteTitle: '¿Eliminar este documento?',
  deleteMessage: 'Se eliminarán también sus archivos y avisos. No se puede deshacer.',
  deleted: 'Documento eliminado',
};
