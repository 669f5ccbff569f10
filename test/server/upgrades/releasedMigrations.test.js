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
