/** Caches the result of `compute` for each distinct `key`. A thrown error is not cached. */
export function memoize<Result>(compute: (key: string) => Result): (key: string) => Result {
  const resultsByKey = new Map<string, Result>();
  return (key) => {
    if (!resultsByKey.has(key)) resultsByKey.set(key, compute(key));
    return resultsByKey.get(key) as Result;
  };
}
