import { Linking } from "react-native";
import { act } from "@testing-library/react-native";
import { buildPhoneInviteLink } from "@townkeep/mobile/src/utils/links";

import { fillFields, findText, press } from "../support/actions";
import { createInviteCode, killApp, launchApp } from "../support/app";
import { SERVER_URL } from "../support/nativeModules";

const { TEST_PASSWORD } = globalThis.serverSide;

async function launchFromInviteLink() {
  const url = buildPhoneInviteLink(SERVER_URL, await createInviteCode());
  await launchApp({ url });
  await findText("Ivy Invited");
  return url;
}

describe("an invite link", () => {
  test("opens in an app that is already running", async () => {
    const url = buildPhoneInviteLink(SERVER_URL, await createInviteCode());
    await launchApp();
    await findText(SERVER_URL);
    const [, emitUrl] = Linking.addEventListener.mock.lastCall;
    act(() => emitUrl({ url }));
    await findText("Ivy Invited");
  });

  test("opens again while it has not been accepted", async () => {
    const url = await launchFromInviteLink();
    killApp();
    await launchApp({ url });
    await findText("Ivy Invited");
  });

  test("is ignored when the system replays it after it was accepted", async () => {
    const url = await launchFromInviteLink();
    await fillFields({ "Choose a password": TEST_PASSWORD });
    await press("Accept invite");
    await findText("My work orders");
    killApp();
    await launchApp({ url });
    await findText("My work orders");
  });
});
