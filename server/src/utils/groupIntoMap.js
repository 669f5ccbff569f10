/** Like Map.groupBy, which Node 20 lacks, but without the items whose key is undefined. */
export function groupIntoMap(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (key === undefined) continue;
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
