import { createRequire } from "node:module";

import { Router } from "express";

const AXE_FILE_PATH = createRequire(import.meta.url).resolve(
  "axe-core/axe.min.js",
);
const AXE_URL = "/axe.js";
const AXE_OPTIONS = {
  runOnly: ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"],
  resultTypes: ["violations"],
  selectors: false,
};

/** Serves axe beside the app, so that Chromium downloads and compiles it once for all pages. */
export const axeRouter = Router().get(AXE_URL, (req, res) =>
  res.sendFile(AXE_FILE_PATH, { maxAge: "1h", dotfiles: "allow" }),
);

/** Runs in the page. */
function findLayoutProblems() {
  const MIN_TARGET_HEIGHT = 44;
  const RAW_VALUE =
    /[0-9a-f]{8}-[0-9a-f]{4}-|\d{4}-\d\d-\d\d|\b[a-z]+_[a-z]+\b|undefined|NaN|\[object/;
  const root =
    [...document.querySelectorAll("[role=dialog]")].at(-1) ?? document.body;
  const describe = (element) =>
    (element.ariaLabel ?? element.textContent).slice(0, 50);
  const listVisible = (selector) =>
    [...root.querySelectorAll(selector)].filter((element) =>
      element.checkVisibility(),
    );

  function isInHorizontalScroller(element) {
    if (!element) return false;
    return (
      ["auto", "scroll"].includes(getComputedStyle(element).overflowX) ||
      isInHorizontalScroller(element.parentElement)
    );
  }

  const controls = listVisible(
    "button, input, select, textarea, [role=checkbox], [role=radio]",
  );
  const smallTargets = controls.filter(
    (control) =>
      Math.round(control.getBoundingClientRect().height) < MIN_TARGET_HEIGHT,
  );
  const clippedElements = [...controls, ...listVisible("[dir=auto]")].filter(
    (element) =>
      element.getBoundingClientRect().right > innerWidth + 1 &&
      !isInHorizontalScroller(element),
  );
  const rawValue = root.innerText.match(RAW_VALUE)?.[0];

  return [
    ...smallTargets.map((element) => `small target: ${describe(element)}`),
    ...clippedElements.map((element) => `off screen: ${describe(element)}`),
    ...(rawValue ? [`raw value: ${rawValue}`] : []),
  ];
}

export async function listWcagViolations(page) {
  const violations = await page.evaluate(
    async ([url, options]) => {
      await import(url);
      return (await window.axe.run(options)).violations;
    },
    [AXE_URL, AXE_OPTIONS],
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
}

/** WCAG 2.1 AA violations, small targets, content past the right edge, and raw ids, enums or dates. */
export async function auditPage(page) {
  return [
    ...(await listWcagViolations(page)),
    ...(await page.evaluate(findLayoutProblems)),
  ];
}
