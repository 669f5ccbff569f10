import { memoizeBounded } from "@townkeep/domain/memoizeBounded.js";

// Their values seldom repeat, and parsing one costs no more than looking it up.
const UNCACHED_TYPES = ["text", "email", "identifier", "urls", "position"];

/** `parseValue`, computed once for each distinct value if `field` is of a type whose values repeat. */
export function memoizeForField({ type = "text" }, parseValue) {
  return UNCACHED_TYPES.includes(type)
    ? parseValue
    : memoizeBounded(parseValue);
}
