import type * as en from '../en/recovery';

export const recovery: typeof en.recovery = {
  section: 'Si no se soluciona',
  repairSection: 'Para repararlos',
  goBack: 'Volver por ahora',
  restoreSnapshot: 'Restaurar la copia del {{date}}',
  restoreFile: 'Restaurar un archivo de copia',
  restoreFileDetail: 'Un ZIP exportado desde Leeway',
  startAgain: 'Empezar de nuevo',
  startAgainDetail: 'Con el garaje vacío',
  startAgainTitle: '¿Empezar de nuevo?',
  startAgainMessage:
    'Leeway se abrirá vacío. Los datos ilegibles y tus fotos y PDF se apartan, y siguen en Ajustes hasta que los borres.',
  startAgainConfirm: 'Apartar y empezar',
  restoreTitle: '¿Restaurar la copia del {{date}}?',
  restoreMessage:
    'Contiene {{contents}}, y nada de lo que añadiste después. Los datos ilegibles se apartan, y siguen en Ajustes hasta que los borres.',
  restoreConfirm: 'Apartar y restaurar',
  progress: { title: 'Recuperando', message: 'No cierres Leeway. No se borra nada.' },
  open: 'Restaurar o empezar de nuevo',
  quarantine: {
    title: 'Datos apartados',
    detail_one: '1 archivo de cuando no se pudieron abrir tus datos',
    detail_other: '{{count}} archivos de cuando no se pudieron abrir tus datos',
    message:
      'Los datos que no se pudieron abrir, y las fotos y PDF que ya no usa ningún registro. Al restaurar una copia se recuperan los que necesite.',
    share: 'Compartir como ZIP',
    delete: 'Borrar para siempre',
    keep: 'Conservarlos',
    deleted: 'Datos apartados borrados',
  },
};
