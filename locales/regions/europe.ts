import type { Overlay } from './overlay';

export const UNITED_KINGDOM: Overlay = {
  terms: { inspection: 'MOT' },
  translation: {
    carEditor: { hasCap: 'PCP, with a distance cap' },
    cars: { cappedFinance: 'PCP' },
    documentKinds: { inspection: 'MOT' },
  },
};

export const IRELAND: Overlay = {
  terms: { inspection: 'NCT' },
  translation: { documentKinds: { inspection: 'NCT' } },
};
