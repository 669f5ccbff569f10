import assert from "node:assert/strict";
import { once } from "node:events";
import net from "node:net";
import { test } from "node:test";

import { assertPortsFree } from "../../dev/runner/assertPortsFree.js";
import { readDevOptions } from "../../dev/runner/options.js";

// 192.0.2.0/24 is reserved for documentation, and nothing here connects to it.
const NETWORK_INTERFACES = {
  lo: [{ family: "IPv4", address: "127.0.0.1", internal: true }],
  wlan0: [{ family: "IPv4", address: "192.0.2.7", internal: false }],
};

test("by default everything listens on loopback", () => {
  const { listenHost, expoArgs, phoneUrl } = readDevOptions(
    [],
    NETWORK_INTERFACES,
  );
  assert.deepEqual(
    { listenHost, expoHost: expoArgs[1], phoneUrl },
    { listenHost: "127.0.0.1", expoHost: "--localhost", phoneUrl: null },
  );
});

test("--lan opens the server and the bundler to the network", () => {
  const { listenHost, expoArgs } = readDevOptions(
    ["--lan"],
    NETWORK_INTERFACES,
  );
  assert.deepEqual([listenHost, expoArgs[1]], ["0.0.0.0", "--lan"]);
});

test("--lan gives the QR code and the app this computer's address", () => {
  const { phoneUrl, expoEnvironment } = readDevOptions(
    ["--lan"],
    NETWORK_INTERFACES,
  );
  assert.deepEqual(
    [phoneUrl, expoEnvironment.TOWNKEEP_SERVER_URL],
    ["exp://192.0.2.7:4001", "http://192.0.2.7:4000"],
  );
});

test("--lan without a network says so", () => {
  assert.throws(
    () => readDevOptions(["--lan"], { lo: NETWORK_INTERFACES.lo }),
    /needs a network connection/,
  );
});

test("a taken port is named", async (testContext) => {
  const blocker = net.createServer().listen(0, "127.0.0.1");
  testContext.after(() => blocker.close());
  await once(blocker, "listening");
  const { port } = blocker.address();

  await assert.rejects(
    assertPortsFree({ app: port }),
    new RegExp(`Port ${port} is in use`),
  );
});
