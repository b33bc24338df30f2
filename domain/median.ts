/** Returns null for an empty array. */
export function calculateMedian(values: number[]): number | null {
  const sortedValues = Float64Array.from(values).sort();
  const lowerValue = sortedValues[Math.floor((values.length - 1) / 2)];
  const upperValue = sortedValues[Math.floor(values.length / 2)];
  if (lowerValue === undefined || upperValue === undefined) return null;
  return (lowerValue + upperValue) / 2;
}
