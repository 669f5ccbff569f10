import { parseArgs } from "node:util";

const LOOPBACK = "127.0.0.1";

function findLanAddress(networkInterfaces) {
  const lanInterface = Object.values(networkInterfaces)
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal);
  if (!lanInterface)
    throw new Error(
      "--lan needs a network connection, and this computer has no IPv4 address.",
    );
  return lanInterface.address;
}

/**
 * Turns the command line into addresses. `--port` moves the app's port, and with it the three
 * that follow it. Only `--lan` makes anything listen beyond loopback.
 */
export function readDevOptions(args, networkInterfaces) {
  const { values } = parseArgs({
    args,
    options: {
      lan: { type: "boolean" },
      port: { type: "string", default: "4000" },
      "data-dir": { type: "string" },
    },
  });
  const port = Number(values.port);
  if (!Number.isInteger(port) || port < 1 || port > 65_532)
    throw new Error(`--port must be from 1 to 65532, not "${values.port}".`);

  const ports = {
    app: port,
    bundler: port + 1,
    mailInbox: port + 2,
    smtp: port + 3,
  };
  const publicHost = values.lan
    ? findLanAddress(networkInterfaces)
    : "localhost";
  return {
    ports,
    dataDirectory: values["data-dir"],
    listenHost: values.lan ? "0.0.0.0" : LOOPBACK,
    // Browsers run the app only on localhost or HTTPS, so mailed links never use the LAN address.
    browserUrl: `http://localhost:${ports.app}`,
    phoneUrl: values.lan ? `exp://${publicHost}:${ports.bundler}` : null,
    expoArgs: [
      "start",
      values.lan ? "--lan" : "--localhost",
      "--port",
      String(ports.bundler),
    ],
    expoEnvironment: {
      TOWNKEEP_SERVER_URL: `http://${publicHost}:${ports.app}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
    },
  };
}
