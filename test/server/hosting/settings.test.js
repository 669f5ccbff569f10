import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { parseEnv } from "node:util";

import { readSettings } from "@townkeep/server/src/settings.js";
import pick from "lodash/pick.js";

test("the defaults are a closed server on loopback", () => {
  const expected = {
    port: 4000,
    host: "127.0.0.1",
    dataDirectory: path.resolve("data"),
    publicUrl: "http://localhost:4000",
    smtpUrl: undefined,
    signUp: "invite-only",
    trustProxy: "loopback",
  };
  assert.deepEqual(pick(readSettings({}), Object.keys(expected)), expected);
});

test("an empty variable counts as unset", () => {
  assert.deepEqual(readSettings({ PORT: "", SMTP_URL: "" }), readSettings({}));
});

test("PUBLIC_URL loses its trailing slash", () => {
  const settings = readSettings({ PUBLIC_URL: "https://works.town.example/" });
  assert.equal(settings.publicUrl, "https://works.town.example");
});

test("TRUST_PROXY is converted to the type that Express expects", () => {
  const values = ["2", "true", "loopback, 10.0.0.0/8"].map(
    (text) => readSettings({ TRUST_PROXY: text }).trustProxy,
  );
  assert.deepEqual(values, [2, 1, "loopback, 10.0.0.0/8"]);
});

for (const [name, value] of [
  ["PORT", "http"],
  ["PORT", "70000"],
  ["PUBLIC_URL", "works.town.example"],
  ["PUBLIC_URL", "https://town.example/works"],
  ["SMTP_URL", "mail.town.example:587"],
  ["MAIL_FROM", "Public Works"],
  ["SIGN_UP", "closed"],
  ["TRUST_PROXY", "nginx"],
  ["LOG_LEVEL", "verbose"],
  ["BACKUP_TIME", "2am"],
  ["BACKUP_RETENTION_COUNT", "0"],
]) {
  test(`${name}=${value} is rejected by name`, () => {
    assert.throws(() => readSettings({ [name]: value }), {
      message: new RegExp(`^Invalid setting: ${name} must`),
    });
  });
}

test("a map key without a map ID is rejected", () => {
  assert.throws(
    () => readSettings({ GOOGLE_MAPS_BROWSER_KEY: "key" }),
    /GOOGLE_MAPS_MAP_ID must be set/,
  );
});

test("the message for an invalid SMTP_URL does not quote its password", () => {
  assert.throws(
    () => readSettings({ SMTP_URL: "imap://user:hunter2@mail.town.example" }),
    ({ message }) => !message.includes("hunter2"),
  );
});

test("every example in .env.example is valid", () => {
  const text = readFileSync(
    new URL("../../../.env.example", import.meta.url),
    "utf8",
  );
  const settings = readSettings(parseEnv(text.replace(/^#(?=[A-Z])/gm, "")));
  assert.equal(settings.mailFrom, "Public Works <works@example.org>");
});
