import { memoizeBounded } from "@townkeep/domain/memoizeBounded.js";

/** Computes `parseValue` once for each distinct value, so that rows also share the result's memory. */
export function memoizeForField({ hasRepeatedValues }, parseValue) {
  return hasRepeatedValues ? memoizeBounded(parseValue) : parseValue;
}
