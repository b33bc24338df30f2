import type * as en from '../en/viewer';

export const viewer: typeof en.viewer = {
  title: 'Documento',
  share: 'Compartir',
  edit: 'Editar',
  validUntil: 'Hasta el {{date}}',
  wasValidUntil: 'Caducó el {{date}}',
  addedOn: 'Añadido el {{date}}',
  addReplacement: 'Añadir el nuevo',
  openReplacement: 'Ver el nuevo',
  replacedBy: 'Sustituido por {{document}}',
  retire: 'Ya no lo necesito',
  reactivate: 'Sigue en vigor',
  deactivated: 'Se conserva, sin avisos',
  reactivated: 'De nuevo en vigor',
  photo: 'Foto {{position}}',
  position: '{{position}} de {{fileCount}}',
  previousFile: 'Archivo anterior',
  nextFile: 'Archivo siguiente',
  noFileTitle: 'Solo tiene la fecha',
  onlyDetailsTitle: 'Solo tiene los datos',
  noFileMessage: 'Edítalo para añadir una foto o un PDF y llevarlo contigo.',
  deletedTitle: 'Este documento se ha eliminado',
  deletedMessage: 'Ya no está en este teléfono.',
  seeDocuments: 'Ver tus documentos',
  errors: {
    locked: {
      title: 'Este PDF está protegido',
      message: 'Tiene contraseña. Compártelo con una app que pueda abrirlo o añade una foto.',
    },
    damaged: {
      title: 'Este archivo está dañado',
      message: 'No se puede mostrar. Vuelve a añadir el original o haz otra foto.',
    },
    missing: {
      title: 'Falta este archivo',
      message: 'Ya no está en este teléfono. Vuelve a añadirlo o restaura una copia que lo tenga.',
    },
  },
};
