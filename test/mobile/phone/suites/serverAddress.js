import { buildPhoneInviteLink } from "@townkeep/mobile/src/utils/links";

import { fillFields, findLabeled, findText, press } from "../support/actions";
import {
  createInviteCode,
  killApp,
  launchApp,
  setConnected,
} from "../support/app";
import { appConfig, SERVER_URL } from "../support/nativeModules";

const OTHER_SERVER_URL = "https://works.other.example";

async function connectTo(address) {
  await fillFields({ "Server address": address });
  await press("Connect");
}

describe("a build with a server address", () => {
  test("changes the address after a confirmation, and keeps it across a restart", async () => {
    await launchApp();
    await press(SERVER_URL);
    await connectTo(OTHER_SERVER_URL);
    await press("Change server");
    await findText(OTHER_SERVER_URL);
    killApp();
    await launchApp();
    await findText(OTHER_SERVER_URL);
  });

  test("keeps the address when the change is declined", async () => {
    await launchApp();
    await press(SERVER_URL);
    await connectTo(OTHER_SERVER_URL);
    await press("Cancel");
    await press("Back to sign in");
    await findText(SERVER_URL);
  });

  test("asks before it follows an invite link to another server", async () => {
    await launchApp({
      url: buildPhoneInviteLink(OTHER_SERVER_URL, await createInviteCode()),
    });
    await press("Connect");
    await findText(
      `This phone will use ${OTHER_SERVER_URL} in place of ${SERVER_URL}.`,
    );
  });
});

describe("a build without a server address", () => {
  beforeEach(() => {
    delete appConfig.extra.serverUrl;
  });

  test("asks for one, and assumes HTTPS", async () => {
    await launchApp();
    await connectTo("Works.Other.example");
    await findText(OTHER_SERVER_URL);
  });

  test("refuses an address where no server answers", async () => {
    setConnected(false);
    await launchApp();
    await connectTo(OTHER_SERVER_URL);
    await findText(/No Townkeep server answered there/);
  });

  test("takes the address from an invite link", async () => {
    await launchApp({
      url: buildPhoneInviteLink(SERVER_URL, await createInviteCode()),
    });
    expect(await findLabeled("Server address")).toHaveDisplayValue(SERVER_URL);
    await press("Connect");
    await findText("Ivy Invited");
  });
});
