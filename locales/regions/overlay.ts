import type * as en from '../en';

/** Words that vary by region. An English string nests one as `$t(terms:licence)`. */
export const ENGLISH_TERMS = {
  licence: 'licence',
  drivingLicence: 'driving licence',
  inspection: 'inspection',
  roadTax: 'road tax',
  breakdownCover: 'breakdown cover',
  deposit: 'deposit',
  keeper: 'keeper',
  litre: 'litre',
  litres: 'litres',
};

type DeepPartial<Value> = { [Key in keyof Value]?: DeepPartial<Value[Key]> };

/** A region's i18next namespaces. Every missing key falls back to English. */
export type Overlay = {
  terms: Partial<typeof ENGLISH_TERMS>;
  translation: DeepPartial<typeof en>;
};
