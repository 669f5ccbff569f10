/**
 * A copy of `object` for rows that stay in memory. V8 stores an object that gained over 18 keys one
 * by one as a hash table, which takes five times the memory of this copy.
 */
export function compactObject(object) {
  return { ...object };
}
