import type * as en from '../en/privacy';

export const privacy: typeof en.privacy = {
  overline: 'Tus datos se quedan',
  headline: 'En tu teléfono',
  introduction:
    'Leeway no tiene cuentas, servidor, anuncios ni rastreo. Nunca vemos tus coches, gastos ni documentos.',
  sections: {
    outgoing: 'Qué sale del teléfono',
    permissions: 'Solo si lo permites',
    control: 'En tus manos',
  },
  topics: {
    province: {
      title: 'Tu provincia, en España',
      detail:
        'Se envía al servicio de precios de carburantes del Ministerio, que también ve tu dirección IP, como cualquier web.',
    },
    directions: {
      title: 'La gasolinera a la que quieres ir',
      detail: 'Al pedir la ruta, tu app de mapas recibe dónde está.',
    },
    sharing: {
      title: 'Los archivos que compartes',
      detail:
        'Las copias, hojas de cálculo y documentos solo van adonde tú los envías. No llevan contraseña.',
    },
    location: {
      title: 'Ubicación',
      detail:
        'Se usa en este teléfono para buscar gasolineras cercanas. Nunca se guarda ni se envía.',
    },
    photos: {
      title: 'Cámara y fotos',
      detail: 'Leeway solo guarda las que eliges, sin el lugar donde se hicieron.',
    },
    reminders: {
      title: 'Avisos',
      detail:
        'Se programan en este teléfono. Nunca muestran notas, importes ni el número de bastidor.',
    },
    backups: {
      title: 'Copia en la nube solo si la pides',
      detail:
        'Tus datos quedan fuera de las copias de iCloud y de Google. Si los incluyes en la copia del teléfono, esa copia va a tu propia cuenta. Android solo la envía si hay un bloqueo de pantalla.',
    },
    transfer: {
      title: 'Al cambiar de teléfono',
      detail:
        'Desde Android 12, la transferencia entre teléfonos lleva todos tus datos. En iPhone y en Android 9 a 11 solo lleva esa copia.',
    },
    erasing: {
      title: 'Bórralos cuando quieras',
      detail:
        '«Borrar todos los datos», en Ajustes, lo elimina todo, salvo lo que hayas compartido, las copias que ya hizo el teléfono y una copia que no hayas restaurado.',
    },
  },
  reviewPermissions: 'Revisar permisos',
};
