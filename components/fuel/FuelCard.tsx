import type { ReactNode } from 'react';

export function FuelCard(): ReactNode {
  return null;
}
