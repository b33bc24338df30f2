import { isRented, type Ownership } from './car';

export interface ContractOptions {
  ownership: Ownership;
  hasNoLimit: boolean;
  renewsMonthly: boolean;
  hasFinanceCap: boolean;
  repeatsPayment: boolean;
}

/** The groups of fields that the Car Editor shows, validates and saves. */
export interface CarFormSections {
  purchase: boolean;
  finalPayment: boolean;
  term: boolean;
  termEnd: boolean;
  cap: boolean;
  finance: boolean;
  payment: boolean;
  repeatingPayment: boolean;
  /** Without a term, a repeating payment needs its own start date. */
  firstPayment: boolean;
}

export function getCarFormSections(options: ContractOptions): CarFormSections {
  const { ownership } = options;
  const finance = ownership === 'financed';
  const term = isRented(ownership) || (finance && options.hasFinanceCap);
  const payment = isRented(ownership) || finance;
  const repeatingPayment = payment && options.repeatsPayment;
  return {
    purchase: finance || ownership === 'owned',
    finalPayment: finance || ownership === 'leased',
    term,
    termEnd: term && !(ownership === 'subscription' && options.renewsMonthly),
    cap: term && !(isRented(ownership) && options.hasNoLimit),
    finance,
    payment,
    repeatingPayment,
    firstPayment: repeatingPayment && !term,
  };
}
