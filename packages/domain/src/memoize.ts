const MAX_CACHE_SIZE = 5000;

/** Returns a getter that calls `createValue` on first use, so that no index is built at import. */
export function createLazyGetter<Value>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}

/** Caches the results of `compute`. The cache is cleared when it reaches MAX_CACHE_SIZE. */
export function memoizeByText<Result extends object | string | null>(
  compute: (text: string) => Result,
): (text: string) => Result {
  const cache = new Map<string, Result>();
  return (text) => {
    const cachedResult = cache.get(text);
    if (cachedResult !== undefined) return cachedResult;
    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    const result = compute(text);
    cache.set(text, result);
    return result;
  };
}

/** Caches `computeResult` by the identity of its argument, which must be immutable. */
export function memoizeByIdentity<Argument extends object, Result extends object | string>(
  computeResult: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const results = new WeakMap<Argument, Result>();
  return (argument) => {
    const cachedResult = results.get(argument);
    if (cachedResult !== undefined) return cachedResult;
    const result = computeResult(argument);
    results.set(argument, result);
    return result;
  };
}
