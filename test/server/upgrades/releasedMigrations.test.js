import assert from "node:assert/strict";
import { hash } from "node:crypto";
import { readFileSync } from "node:fs";
import { test } from "node:test";

const MIGRATIONS_DIRECTORY = new URL(
  "../../../server/src/db/migrations/",
  import.meta.url,
);

// A town's database has already run these, so an edit would never reach it. Add a new file instead.
const RELEASED_SHA256_PREFIXES = {
  "0001-accounts.sql": "68ffad6b9fa1dc7f",
  "0002-change-tracking.sql": "19939a12c8147fdc",
  "0003-assets-and-equipment.sql": "007917974acf73b6",
  "0004-media.sql": "df8729c64fedf1a1",
  "0005-work-orders.sql": "4cb97d527384136f",
  "0006-work-logs.sql": "40b65758874dc722",
  "0007-issues.sql": "014a026611fea11d",
  "0008-invoices.sql": "0ddab2c730bfb061",
  "0009-reports.sql": "2a5d9e2943b4228f",
  "0010-planned-work.sql": "0c7561baf8963ab5",
  "0011-optional-order-position.js": "67d267325944d56f",
  "0012-order-field-tags.sql": "906a4a9a181059a3",
  "0013-overlaps-and-material-uses.sql": "df9a1cf9b836b6ff",
  "0014-restores.sql": "c0effa293107a553",
  "0015-account-security.sql": "dcfd98ac29e366e5",
  "0016-late-work.sql": "76be2071bcaa429c",
  "0017-cost-ledger.sql": "6f5b1963f73c3671",
  "0018-schedule-orders.sql": "d9e6a98a9e142f24",
  "0019-notification-subjects.sql": "2a669e883c8138db",
  "0020-triage-decisions.sql": "85c98d4654253a4d",
  "0021-invoice-lines.js": "647af0c0e0cf3d11",
  "0022-cost-by-status.sql": "979819f16547b339",
  "0023-work-types-and-crews.sql": "1eecf031247fbf1d",
  "0024-address-tags.sql": "f7b214fd9a2bd968",
  "0025-pdf-uploads.sql": "f198df772add684e",
  "0026-phone-desk.sql": "cd6246b9b2290f28",
  "0027-comments.sql": "9dc861dbd2a4880f",
  "0028-field-jobs.sql": "4e46ca86be781e33",
  "0029-checklist-results.sql": "8c706db4f375fbe7",
  "0030-asset-classes.sql": "c5adec0ee33222d9",
  "0031-schedule-tasks.sql": "64b91c85b307f126",
  "0032-stock.sql": "e5da9cf506939d64",
  "0033-projects-and-outside-costs.sql": "25d32a466fde5f2c",
  "0034-payments.js": "66e1cb2f3f9f0f5a",
  "0035-districts.sql": "8365d62bb791cc45",
  "0036-field-assets.sql": "c78617551c29ae10",
  "0037-report-figures.sql": "9d67163fac3fc1c4",
  "0038-timesheets.sql": "b498ff0513d570c7",
  "0039-asset-shapes.sql": "9deab00a776fa4d2",
  "0040-imports.sql": "1f05c74974c92004",
  "0041-backdated-times.sql": "87e6e04a83940025",
  "0042-comment-notifications.sql": "e685787aa15eac53",
  "0043-assets-by-condition.sql": "d201b12f431ae32f",
  "0044-sort-indexes.sql": "1138fbcf013437f7",
  "0045-order-refreshes.sql": "96f2ea138f2f3320",
};

for (const [fileName, expectedPrefix] of Object.entries(
  RELEASED_SHA256_PREFIXES,
)) {
  test(`the released migration ${fileName} is unchanged`, () => {
    const checksum = hash(
      "sha256",
      readFileSync(new URL(fileName, MIGRATIONS_DIRECTORY)),
    );
    assert.equal(checksum.slice(0, expectedPrefix.length), expectedPrefix);
  });
}
