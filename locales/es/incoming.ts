import type * as en from '../en/incoming';

export const incoming: typeof en.incoming = {
  title: '¿Documento o recibo?',
  unnamedFile: 'Archivo compartido',
  noCarTitle: 'Añade antes tu coche',
  noCarMessage: '{{name}} se abrirá después. Solo el carné de conducir no necesita coche.',
  addAsLicence: 'Añadir como mi carné',
  opening: 'Abriendo…',
  deferred: 'Se abrirá cuando termines aquí.',
  openAgain: 'Abrirlo de nuevo',
  rejected: 'No se ha abierto el archivo',
  needsDatabase: 'Vuelve a abrir {{name}} cuando Leeway pueda abrir tus datos.',
  tooLarge: '{{name}} ocupa demasiado. El límite es de 20 MB, o 500 MB para una copia.',
  unsupportedType: '{{name}} no es una foto, un PDF, una copia ni una hoja de cálculo.',
};
