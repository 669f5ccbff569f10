/** `npm run dev`: the real server with the sample town, the app's bundler and a mail catcher. */
import { networkInterfaces } from "node:os";
import path from "node:path";

import { ROLE_LABELS } from "@townkeep/domain/enums.js";
import { hasAnyOrganization } from "@townkeep/server/src/queries/accounts/organizations.js";
import { readSettings } from "@townkeep/server/src/settings.js";
import { startServer } from "@townkeep/server/src/startServer.js";
import pick from "lodash/pick.js";
import { MailDev } from "maildev";
import pino from "pino";
import qrCode from "qrcode-terminal";

import { spawnExpo } from "../scripts/expoCli.js";
import { assertPortsFree } from "./runner/assertPortsFree.js";
import { readDevOptions } from "./runner/options.js";
import { startProxy } from "./runner/startProxy.js";
import { waitForBundle } from "./runner/waitForBundle.js";
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from "./seed/logins.js";
import { seedSampleTown } from "./seed/seedSampleTown.js";

const stopFunctions = [];

async function stopAndExit(exitCode) {
  await Promise.allSettled(stopFunctions.splice(0).map((stop) => stop()));
  process.exit(exitCode);
}

async function startMailCatcher({ ports }, dataDirectory) {
  const mailDirectory = path.join(dataDirectory, "mail");
  const catcher = new MailDev({
    smtp: ports.smtp,
    web: ports.mailInbox,
    ip: "127.0.0.1",
    webIp: "127.0.0.1",
    mailDirectory,
    // @maildev/api still prints its address: it calls console.info, which no option reaches.
    silent: true,
  });
  await catcher.start();
}

async function startApi({ ports, browserUrl }, dataDirectory) {
  const settings = readSettings({
    ...pick(process.env, ["GOOGLE_MAPS_BROWSER_KEY", "GOOGLE_MAPS_MAP_ID"]),
    DATA_DIR: dataDirectory,
    BACKUP_DIR: path.join(dataDirectory, "backups"),
    PUBLIC_URL: browserUrl,
    SMTP_URL: `smtp://127.0.0.1:${ports.smtp}?ignoreTLS=true`,
    MAIL_FROM: "Townkeep <townkeep@alderfalls.example>",
    SIGN_UP: "open",
  });
  const server = await startServer({
    settings: { ...settings, port: 0 },
    log: pino({ level: "warn" }),
  });
  if (!hasAnyOrganization(server.context.db))
    await seedSampleTown(server.context);
  stopFunctions.push(server.stop);
  return `http://127.0.0.1:${server.httpServer.address().port}`;
}

function startBundler({ ports, expoArgs, expoEnvironment }) {
  const bundler = spawnExpo({
    project: "dev",
    args: expoArgs,
    environment: expoEnvironment,
    stdio: ["ignore", "ignore", "inherit"],
  });
  process.once("exit", () => bundler.kill());
  bundler.once("exit", (exitCode) => {
    if (exitCode) stopAndExit(exitCode);
  });
  return `http://localhost:${ports.bundler}`;
}

function printInstructions({ ports, browserUrl, phoneUrl }) {
  console.log(
    `\nTownkeep is ready.\n\n  App         ${browserUrl}/app/\n  Mail inbox  http://localhost:${ports.mailInbox}\n`,
  );
  console.log(`Test logins, all with the password ${SAMPLE_PASSWORD}\n`);
  for (const [role, { email }] of Object.entries(SAMPLE_LOGINS))
    console.log(`  ${ROLE_LABELS[role].padEnd(15)}${email}`);
  if (phoneUrl) {
    console.log(
      `\nOn a phone in this network, scan this or open ${phoneUrl} in Expo Go:\n`,
    );
    qrCode.generate(phoneUrl, { small: true });
  }
  console.log("\nPress Ctrl-C to stop.");
}

process.once("SIGINT", () => stopAndExit(0));
process.once("SIGTERM", () => stopAndExit(0));

try {
  const options = readDevOptions(process.argv.slice(2), networkInterfaces());
  const dataDirectory =
    options.dataDirectory ?? path.join(import.meta.dirname, ".data");
  await assertPortsFree(options.ports);
  console.log("Starting Townkeep. The first start takes a minute or two.");

  const bundlerUrl = startBundler(options);
  await startMailCatcher(options, dataDirectory);
  const apiUrl = await startApi(options, dataDirectory);
  await startProxy({
    port: options.ports.app,
    host: options.listenHost,
    apiUrl,
    bundlerUrl,
  });
  await waitForBundle(bundlerUrl);
  printInstructions(options);
} catch (error) {
  console.error(error.message);
  await stopAndExit(1);
}
