import { setTimeout as delay } from "node:timers/promises";

const POLL_INTERVAL_MS = 500;

/** Resolves once the bundler has built the browser app, so that the first visit is not a blank wait. */
export async function waitForBundle(bundlerUrl) {
  let page = null;
  while (!page?.ok) {
    await delay(POLL_INTERVAL_MS);
    page = await fetch(`${bundlerUrl}/app/`, {
      headers: { accept: "text/html" },
    }).catch(() => null);
  }
  const [, scriptPath] = (await page.text()).match(/<script src="([^"]+)"/);
  const bundle = await fetch(`${bundlerUrl}${scriptPath}`);
  const source = await bundle.text();
  if (!bundle.ok) console.error(`The app does not build yet:\n${source}`);
}
