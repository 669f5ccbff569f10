/** A running clock that a test can move. Every reading is later than the one before. */
export function createTestClock(initialTime) {
  let offsetMs = initialTime ? Date.parse(initialTime) - Date.now() : 0;
  let lastReadingMs = 0;

  return {
    now() {
      lastReadingMs = Math.max(Date.now(), lastReadingMs + 1);
      return new Date(lastReadingMs + offsetMs).toISOString();
    },
    advance(milliseconds) {
      offsetMs += milliseconds;
    },
    set(timestamp) {
      offsetMs = Date.parse(timestamp) - Date.now();
    },
  };
}
