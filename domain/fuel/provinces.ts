interface Province {
  /** The Ministry's two-digit ID. */
  id: string;
  name: string;
  /** The Castilian name, where the official name is in another language. */
  castilianName?: string;
}

/** In alphabetical order. */
export const PROVINCES: Province[] = [
  { id: '15', name: 'A Coruña', castilianName: 'La Coruña' },
  { id: '02', name: 'Albacete' },
  { id: '03', name: 'Alicante/Alacant' },
  { id: '04', name: 'Almería' },
  { id: '01', name: 'Araba/Álava' },
  { id: '33', name: 'Asturias' },
  { id: '05', name: 'Ávila' },
  { id: '06', name: 'Badajoz' },
  { id: '08', name: 'Barcelona' },
  { id: '48', name: 'Bizkaia', castilianName: 'Vizcaya' },
  { id: '09', name: 'Burgos' },
  { id: '10', name: 'Cáceres' },
  { id: '11', name: 'Cádiz' },
  { id: '39', name: 'Cantabria' },
  { id: '12', name: 'Castellón/Castelló' },
  { id: '51', name: 'Ceuta' },
  { id: '13', name: 'Ciudad Real' },
  { id: '14', name: 'Córdoba' },
  { id: '16', name: 'Cuenca' },
  { id: '20', name: 'Gipuzkoa', castilianName: 'Guipúzcoa' },
  { id: '17', name: 'Girona', castilianName: 'Gerona' },
  { id: '18', name: 'Granada' },
  { id: '19', name: 'Guadalajara' },
  { id: '21', name: 'Huelva' },
  { id: '22', name: 'Huesca' },
  { id: '07', name: 'Illes Balears', castilianName: 'Islas Baleares' },
  { id: '23', name: 'Jaén' },
  { id: '26', name: 'La Rioja' },
  { id: '35', name: 'Las Palmas' },
  { id: '24', name: 'León' },
  { id: '25', name: 'Lleida', castilianName: 'Lérida' },
  { id: '27', name: 'Lugo' },
  { id: '28', name: 'Madrid' },
  { id: '29', name: 'Málaga' },
  { id: '52', name: 'Melilla' },
  { id: '30', name: 'Murcia' },
  { id: '31', name: 'Navarra' },
  { id: '32', name: 'Ourense', castilianName: 'Orense' },
  { id: '34', name: 'Palencia' },
  { id: '36', name: 'Pontevedra' },
  { id: '37', name: 'Salamanca' },
  { id: '38', name: 'Santa Cruz de Tenerife' },
  { id: '40', name: 'Segovia' },
  { id: '41', name: 'Sevilla' },
  { id: '42', name: 'Soria' },
  { id: '43', name: 'Tarragona' },
  { id: '44', name: 'Teruel' },
  { id: '45', name: 'Toledo' },
  { id: '46', name: 'Valencia/València' },
  { id: '47', name: 'Valladolid' },
  { id: '49', name: 'Zamora' },
  { id: '50', name: 'Zaragoza' },
];

export function getProvinceName(provinceId: string): string {
  return PROVINCES.find(({ id }) => id === provinceId)?.name ?? provinceId;
}
