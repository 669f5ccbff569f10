import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { getLocalDate } from "@townkeep/domain/calendar.js";
import { addMilliseconds, DAY_MS } from "@townkeep/domain/timeSpans.js";

import {
  fillFields,
  findLabeled,
  findText,
  press,
  waitFor,
} from "../support/actions";
import {
  admin,
  api,
  killApp,
  launchApp,
  server,
  setConnected,
} from "../support/app";

const { createIssue, createStaffClient, createWorkOrder, TEST_PASSWORD } =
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

  test("keeps a date that was left at its default", async () => {
    const { clock, db } = server.context;
    const { now } = clock;
    const client = await launchAsSupervisor("other-hours/new");
    await press(client.member.name);
    await press("Yard");
    const today = getLocalDate(now(), admin.organization.timeZone);
    await admin.post(`/members/${client.member.id}/sign-out`);
    setConnected(false);
    setConnected(true);
    await findText("Forgot password?");
    clock.now = () => addMilliseconds(now(), DAY_MS);
    await reopenForm(client);
    await press("Save");
    const statement = db.prepare("SELECT date FROM other_hours").pluck();
    await waitFor(() => expect(statement.get()).toBe(today));
  });

  test("creates no second record after a lost reply", async () => {
    const client = await launchAsSupervisor("projects/new");
    await fillFields({ Name: "Spring flood" });
    api.switches.dropsReplies = true;
    await press("Save");
    await findText(/A connection is needed for this/);
    api.switches.dropsReplies = false;
    await revokeSession(client);
    await reopenForm(client);
    await press("Save");
    await findText("Spring flood");
    expect((await admin.get("/projects")).items.length).toBe(1);
  });

  test("does not give a rejection's reason to other reports", async () => {
    const { id } = await createIssue(admin);
    await createIssue(admin);
    const client = await launchAsSupervisor("inbox");
    await press("Select all");
    await press("Reject");
    await fillFields({ Reason: TYPED_TEXT });
    await revokeSession(client, "Reject");
    await admin.post(`/issues/${id}/reject`, { reason: "Private" });
    await createIssue(admin);
    await signIn(client);
    await press("Finish it");
    await press("Select all");
    await press("Reject");
    await findText("Reject 2 reports");
    expect(await findLabeled("Reason")).toHaveDisplayValue("");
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
