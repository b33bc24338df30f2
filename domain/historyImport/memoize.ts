/** Caches `calculate` by its argument, for a column that repeats a few values in thousands of rows. */
export function memoize<Key, Result>(calculate: (key: Key) => Result): (key: Key) => Result {
  const resultsByKey = new Map<Key, Result>();
  return (key) => {
    if (!resultsByKey.has(key)) resultsByKey.set(key, calculate(key));
    return resultsByKey.get(key) as Result;
  };
}
