import type * as en from '../en/recoveredPhoto';

export const recoveredPhoto: typeof en.recoveredPhoto = {
  title: 'Tu foto sigue aquí',
  message: 'El teléfono cerró Leeway mientras usabas la cámara. ¿Dónde va la foto?',
  discardTitle: '¿Descartar la foto?',
  discardMessage: 'No se ha guardado en ningún sitio.',
};
