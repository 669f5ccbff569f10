/**
 * Adds `moment.tz`, which the domain's rules and every signed-in screen use. The zones' data is a
 * script of its own in a browser, because the screens before a sign-in do not need it.
 */
export async function loadTimeZones() {
  try {
    await import("moment-timezone");
  } catch (cause) {
    throw new Error(
      "Part of Townkeep could not be downloaded. Check your connection, and reload the page.",
      { cause },
    );
  }
}
