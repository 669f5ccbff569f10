const MAX_CACHED_RESULTS = 4096;

/** Like lodash's memoize for a function of one argument, but it caches only the first distinct arguments. */
export function memoizeBounded(compute) {
  const results = new Map();
  return (argument) => {
    let result = results.get(argument);
    if (result === undefined) {
      result = compute(argument);
      if (results.size < MAX_CACHED_RESULTS) results.set(argument, result);
    }
    return result;
  };
}
