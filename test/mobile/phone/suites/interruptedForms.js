import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { fillFields, findLabeled, findText, press } from "../support/actions";
import { admin, killApp, launchApp, server } from "../support/app";

const { createStaffClient, createWorkOrder, TEST_PASSWORD } =
  globalThis.serverSide;

const TYPED_TEXT = "Dig permit 4471";
const REMINDER = /^You were signed out before you saved/;

async function launchAsSupervisor(path) {
  const client = await createStaffClient(server, admin, { role: "supervisor" });
  await launchApp({ client, path });
  return client;
}

/** Revokes the sessions of `client`, which the app learns when `submitLabel` is pressed. */
async function revokeSession(client, submitLabel = "Save") {
  await admin.post(`/members/${client.member.id}/sign-out`);
  await press(submitLabel);
  await findText("Forgot password?");
}

async function signIn({ email }) {
  await fillFields({ "E-mail": email, Password: TEST_PASSWORD });
  await press("Sign in");
  await findText("New resident reports");
}

async function interruptOrderEdit() {
  const workOrder = await createWorkOrder(admin);
  const client = await launchAsSupervisor(`work-orders/${workOrder.id}/edit`);
  await fillFields({ Description: TYPED_TEXT });
  await revokeSession(client);
  return { client, orderPath: `/work-orders/${workOrder.id}` };
}

async function reopenForm(client) {
  await signIn(client);
  await press("Finish it");
  await findText(/^What you entered before you were signed out is back/);
}

describe("a form whose session ends", () => {
  test("is saved after a restart and a new sign-in", async () => {
    const { client, orderPath } = await interruptOrderEdit();
    killApp();
    await launchApp();
    await reopenForm(client);
    await press("Save");
    await findText("Work order #1");
    expect((await admin.get(orderPath)).description).toBe(TYPED_TEXT);
  });

  test("is not offered to another member", async () => {
    await interruptOrderEdit();
    await signIn(admin);
    expect(screen.queryAllByText(REMINDER).length).toBe(0);
  });

  test("conflicts with an edit of the same field made meanwhile", async () => {
    const { client, orderPath } = await interruptOrderEdit();
    await admin.patch(orderPath, { description: "Gas line" });
    await reopenForm(client);
    await press("Save");
    await findText(/Someone else changed this while you were editing/);
  });

  test("keeps an edit of another field made meanwhile", async () => {
    const { client, orderPath } = await interruptOrderEdit();
    await admin.patch(orderPath, { title: "Reset the curb" });
    await reopenForm(client);
    await press("Save");
    await findText("Work order #1");
    expect((await admin.get(orderPath)).title).toBe("Reset the curb");
  });

  test("asks before its restored text is discarded", async () => {
    await reopenForm((await interruptOrderEdit()).client);
    await press("Back");
    await findText("Discard your changes?");
  });

  test("is restored in a sheet", async () => {
    const client = await launchAsSupervisor("settings");
    await press("Edit profile");
    await fillFields({ Phone: "555-0142" });
    await revokeSession(client);
    await signIn(client);
    await press("Finish it");
    await press("Edit profile");
    await findText(/^What you entered/);
    expect(await findLabeled("Phone")).toHaveDisplayValue("555-0142");
  });

  test("stores no password", async () => {
    const client = await launchAsSupervisor("settings");
    await press("Change e-mail");
    await fillFields({
      "New e-mail": "new@town.example",
      "Current password": TEST_PASSWORD,
    });
    await revokeSession(client, "Send link");
    const storedText = String(
      await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    );
    expect(storedText).toContain("new@town.example");
    expect(storedText).not.toContain(TEST_PASSWORD);
  });
});
