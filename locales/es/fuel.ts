import type * as en from '../en/fuel';

export const region: typeof en.region = {
  country: 'País',
  province: 'Provincia',
  noProvince: 'Ninguna',
  noProvinceDetail: 'Desactiva los precios del combustible',
  useLocation: 'Usar mi ubicación',
  useLocationDetail: 'Solo para ver distancias',
};

export const fuel: typeof en.fuel = {
  title: 'Gasolineras',
  invitationTitle: 'Reposta más barato',
  invitationMessage: 'Elige tu provincia. Es lo único que sale de este teléfono.',
  dismissInvitation: 'Descartar esta sugerencia',
  cheapestNearby: 'Mejor precio',
  grade: 'Combustible',
  grades: {
    petrol95: 'Gasolina 95',
    diesel: 'Diésel',
    petrol98: 'Gasolina 98',
    dieselPremium: 'Diésel prémium',
    lpg: 'GLP',
  },
  radius: 'Distancia',
  town: 'Municipio',
  areas: { radius: 'Hasta {{name}}', town: '{{name}}', province: 'Toda la provincia' },
  cheapestInArea: {
    radius: 'La más barata en {{name}}',
    town: 'La más barata en {{name}}',
    province: 'La mejor de la provincia',
  },
  sortOrder: 'Ordenar',
  sortOrders: { price: 'Más baratas', distance: 'Más cercanas' },
  searchLabel: 'Municipio o marca',
  stationCount_one: '1 gasolinera',
  stationCount_other: '{{count}} gasolineras',
  unbranded: 'Gasolinera sin marca',
  distanceAway: 'a {{distance}}',
  savingOnUsualFill:
    'Ahorras <amount>{{amount}}</amount> en tus {{quantity}} habituales frente al precio típico de la zona',
  savingOnDefaultFill:
    'Ahorras <amount>{{amount}}</amount> al repostar {{quantity}} frente al precio típico de la zona',
  statuses: {
    alwaysOpen: 'Abierta 24 h',
    open: 'Abierta ahora',
    closed: 'Cerrada ahora',
    unknown: 'Horario desconocido',
  },
  dayNames: ['Lun', 'Mar', 'Mié', 'Jue', 'Vie', 'Sáb', 'Dom'],
  wholeDay: 'todo el día',
  checkAtPump: 'Confirma en el surtidor',
  checkAtPumpDetail:
    'Confírmalo en el surtidor: este precio está muy por debajo del resto de la provincia.',
  directions: 'Cómo llegar',
  logFillHere: 'Anotar repostaje aquí',
  loading: 'Cargando los precios',
  refresh: 'Actualizar los precios',
  updating: 'Actualizando…',
  updatedAt: 'Actualizado: {{time}}',
  asOf: 'datos de las {{time}}',
  asOfDate: 'datos del {{date}}, {{time}}',
  sourceAcronym: 'MITECO',
  sourceName: 'Ministerio para la Transición Ecológica y el Reto Demográfico',
  sourceLicence:
    'Precios por litro que las gasolineras comunican al Ministerio. Datos abiertos con licencia CC\u00A0BY\u00A04.0.',
  refreshFailed: 'No se han podido actualizar los precios. Estos son los últimos guardados.',
  positionUnavailable:
    'Tu ubicación no está disponible, así que la lista solo se ordena por precio.',
  offlineTitle: 'Precios no disponibles sin\u00A0conexión',
  offlineMessage:
    'No se ha podido conectar con el servicio de precios. Comprueba tu conexión y vuelve a intentarlo.',
  notSoldTitle: 'No se vende en esta provincia',
  notSoldMessage: 'Ninguna gasolinera publica el precio de este combustible. Elige otro arriba.',
  noMatchTitle: 'Ninguna gasolinera coincide',
  noMatchMessage: 'Prueba con otro municipio, otra marca u otro combustible.',
  emptyRadiusTitle: 'Ninguna gasolinera tan cerca',
  emptyRadiusMessage: 'Puede que haya alguna un poco más lejos.',
  showProvince: 'Ver toda la provincia',
};
