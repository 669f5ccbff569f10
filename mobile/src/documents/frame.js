import { palette, tones } from "../constants/colors";
import { markup, quoteCssString, renderStyleElement } from "./markup";

const STYLESHEET = `
  * { box-sizing: border-box; margin: 0; }
  body { font: 10pt/1.45 "Helvetica Neue", Helvetica, Roboto, Arial, sans-serif; color: ${palette.text}; overflow-wrap: anywhere; }
  h1 { font-size: 22pt; line-height: 1.1; color: ${palette.deepNavy}; }
  h2, thead th { font-size: 8pt; letter-spacing: 0.08em; text-transform: uppercase; color: ${palette.textSecondary}; }
  h2, h3 { break-after: avoid; }
  h3 { font-size: 11.5pt; line-height: 1.3; }
  p, td { white-space: pre-line; }
  section { margin-top: 16pt; }
  table { border-collapse: collapse; }
  th, td { text-align: left; vertical-align: top; }
  th { overflow-wrap: normal; }
  tr, img, .unbroken { break-inside: avoid; }
  header { padding-bottom: 14pt; border-bottom: 2pt solid ${palette.deepNavy}; }
  .columns { display: flex; justify-content: space-between; align-items: flex-start; gap: 24pt; margin-bottom: 16pt; }
  .new-page { break-before: page; }
  .lead { font-size: 13pt; font-weight: 700; }
  .muted { color: ${palette.textSecondary}; }
  .alert { font-weight: 700; color: ${tones.red.ink}; }
  .nowrap { white-space: nowrap; }
  .number { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .origin { flex: none; max-width: 40%; text-align: right; }
  .facts th { padding-right: 14pt; font-weight: 400; white-space: nowrap; color: ${palette.textSecondary}; }
  .rows { width: 100%; }
  .rows > * > tr > * { padding: 5pt 0 5pt 12pt; border-bottom: 0.5pt solid ${palette.handle}; }
  .rows > * > tr > :first-child { padding-left: 0; }
  .rows > thead th { vertical-align: bottom; white-space: normal; }
  .rows .total { break-before: avoid; font-weight: 700; border-top: 1.5pt solid ${palette.deepNavy}; }
  .totals { min-width: 42%; margin: 8pt 0 0 auto; break-before: avoid; }
  .totals th, .totals td { padding: 3pt 0; font-weight: inherit; }
  .totals td { padding-left: 16pt; }
  .totals tr:last-child { border-top: 1.5pt solid ${palette.deepNavy}; font-size: 13pt; font-weight: 700; }
  .signatures { break-before: avoid; }
  .blanks { display: flex; gap: 14pt; }
  .blanks div { flex-basis: 0; margin-top: 30pt; border-top: 0.5pt solid ${palette.text}; font-size: 8pt; color: ${palette.textSecondary}; }
  .photos { margin-top: 4pt; }
  .photos img { max-width: 160pt; height: 120pt; margin: 0 6pt 6pt 0; object-fit: contain; vertical-align: top; }`;

// Engines without @page margin boxes, such as iOS's, print the pages unnumbered.
function renderPageRule(title, isLandscape) {
  return `@page {
    margin: 48pt;
    size: ${isLandscape ? "landscape" : "auto"};
    @bottom-right {
      content: ${quoteCssString(title)} " · Page " counter(page) " of " counter(pages);
      font: 8pt Helvetica, Arial, sans-serif;
      color: ${palette.textSecondary};
    }
  }`;
}

/**
 * The argument of `documents.sharePdf`. `title` is repeated beside each page number, `body` is
 * markup, and `stylesheet` holds the rules that only this document needs.
 */
export function createDocument({
  title,
  fileName,
  body,
  stylesheet = "",
  isLandscape = false,
}) {
  const rules = renderPageRule(title, isLandscape) + STYLESHEET + stylesheet;
  const { source } = markup`<!DOCTYPE html>
<html lang="en">
<head><meta charset="utf-8"><title>${title}</title>${renderStyleElement(rules)}</head>
<body>${body}</body>
</html>`;
  return { html: source, fileName, isLandscape };
}

/** The head of a document. `context` is the one that `usePrintAction` supplies. */
export function renderHeader({ title, subtitle }, context) {
  const { organization, member, format, printedAt } = context;
  return markup`<header class="columns">
    <div><h1>${title}</h1>${subtitle && markup`<p class="lead">${subtitle}</p>`}</div>
    <div class="origin">
      <p><strong>${organization.name}</strong></p>
      <p class="muted">Printed ${format.formatDateTime(printedAt)}<br>by ${member.name}</p>
    </div>
  </header>`;
}
