/** Whether the global `pattern` matches `text` more than `maxCount` times. It stores no match. */
export function exceedsMatchCount(text, pattern, maxCount) {
  const matches = text.matchAll(pattern);
  for (let count = 0; count <= maxCount; count += 1) {
    if (matches.next().done) return false;
  }
  return true;
}
