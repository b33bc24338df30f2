import { use, type Context } from 'react';

export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = use(context);
  if (value === null) throw new Error(`Missing ancestor component: ${providerName}`);
  return value;
}
