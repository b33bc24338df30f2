export const SHEET_SLIDE_DURATION_MS = 250;

/** The stack routes that are presented as a sheet over the previous screen. */
export const SHEET_ROUTE_NAMES: string[] = [
  'OdometerUpdate',
  'CarAmountEditor',
] satisfies (keyof ReactNavigation.RootParamList)[];
