import type { ReactNode } from 'react';

export function FuelPricesScreen(): ReactNode {
  return null;
}
