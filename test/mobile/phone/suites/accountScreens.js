import {
  fillFields,
  findLabeled,
  findText,
  pickOption,
  press,
  waitFor,
} from "../support/actions";
import {
  admin,
  api,
  createAssignment,
  createInviteCode,
  server,
} from "../support/app";
import { native } from "../support/nativeModules";
import { testScreen } from "../support/testScreen";

const { registerAccount, TEST_PASSWORD } = globalThis.serverSide;

describe("signed-out screens", () => {
  testScreen("SignIn", "opens Home", async (openScreen) => {
    await openScreen();
    await fillFields({ "E-mail": admin.email, Password: TEST_PASSWORD });
    await press("Sign in");
    await findText("Add your first staff member");
  });

  testScreen(
    "CreateAccount",
    "leads to Create organization",
    async (openScreen) => {
      await openScreen();
      await fillFields({
        "Your name": "Nell New",
        "E-mail": "nell@town.example",
        Password: TEST_PASSWORD,
      });
      await press("Create account");
      await findLabeled("Organization name");
    },
  );

  testScreen("ForgotPassword", "mails a reset code", async (openScreen) => {
    await openScreen();
    await fillFields({ "E-mail": admin.email });
    await press("Send link");
    await findText(/a link is on its way/);
    expect(
      (await waitFor(() => server.mail.takeMail(admin.email))).code,
    ).toBeDefined();
  });

  testScreen("ResetPassword", "accepts the mailed code", async (openScreen) => {
    await server.createClient().post("/auth/forgot", { email: admin.email });
    const { code } = await waitFor(() => server.mail.takeMail(admin.email));
    await openScreen();
    await fillFields({ "Reset code": code });
    await press("Continue");
    await fillFields({ "New password": `new ${TEST_PASSWORD}` });
    await press("Change password");
    await findText("Password changed. Sign in with the new one.");
  });

  testScreen(
    "ResetPassword",
    "refuses a dead link before asking for a password",
    async (openScreen) => {
      await openScreen(undefined, {}, { code: "expired" });
      await press("Get a new link");
      await findText("Forgot password");
    },
  );

  testScreen(
    "ConfirmEmail",
    "changes the sign-in address",
    async (openScreen) => {
      const email = `new-${admin.email}`;
      await admin.post("/auth/email", {
        email,
        currentPassword: TEST_PASSWORD,
      });
      const { code } = await server.mail.takeMail(email);
      await openScreen(undefined, {}, { code });
      await press("Confirm address");
      await findText(`You now sign in with ${email}.`);
      expect((await admin.get("/me")).member.email).toBe(email);
    },
  );

  testScreen("NoMembership", "takes an invite code", async (openScreen) => {
    const code = await createInviteCode();
    await openScreen(await registerAccount(server));
    await fillFields({ "Invite code": code });
    await press("Continue");
    await findText("Ivy Invited");
  });

  testScreen("AcceptInvite", "joins the organization", async (openScreen) => {
    const code = await createInviteCode();
    await openScreen();
    await fillFields({ "Invite code": code });
    await press("Continue");
    await fillFields({ "Choose a password": TEST_PASSWORD });
    await press("Accept invite");
    await findText("My work orders");
  });

  testScreen(
    "CreateOrganization",
    "saves the picked time zone",
    async (openScreen) => {
      const founder = await registerAccount(server);
      await openScreen(founder);
      await fillFields({ "Organization name": "Lakeside Parks" });
      await pickOption("Time zone", "America/Chicago");
      await press("Create organization");
      await findText("Add your first staff member");
      expect((await founder.get("/me")).organization.timeZone).toBe(
        "America/Chicago",
      );
    },
  );
});

describe("account screens", () => {
  testScreen(
    "Notifications",
    "opens the assigned order",
    async (openScreen) => {
      const { worker } = await createAssignment();
      await openScreen(worker);
      await press("Assigned to you");
      await findText("Work order #1");
    },
  );

  testScreen("Settings", "edits the profile", async (openScreen) => {
    await openScreen(admin);
    await press("Edit profile");
    await fillFields({ Name: "Ruth Renamed" });
    await press("Save");
    await findText("Ruth Renamed");
  });

  testScreen(
    "OrganizationSettings",
    "saves a tax rate typed with a decimal comma and a percent sign",
    async (openScreen) => {
      await openScreen(admin);
      await fillFields({ "Tax rate (%)": "6,25%" });
      await press("Save");
      await findText("Settings saved.");
      expect((await admin.get("/me")).organization.taxRatePct).toBe(6.25);
    },
  );

  testScreen(
    "Settings",
    "asks to confirm a new address",
    async (openScreen) => {
      await openScreen(admin);
      await press("Change e-mail");
      await fillFields({
        "New e-mail": "ruth@new.example",
        "Current password": TEST_PASSWORD,
      });
      await press("Send link");
      await findText(/open the link that we sent to ruth@new.example/);
    },
  );

  testScreen("Settings", "signs out everywhere", async (openScreen) => {
    const { token } = await admin.post("/auth/login", {
      email: admin.email,
      password: TEST_PASSWORD,
    });
    await openScreen(admin);
    await press("Sign out everywhere");
    await findText("Sign out everywhere?");
    await press("Sign out");
    await findText("Forgot password?");
    await expect(server.createClient(token).get("/me")).rejects.toMatchObject({
      status: 401,
    });
  });

  testScreen(
    "Pairings",
    "makes one pairing, with a key, when Create is retried",
    async (openScreen) => {
      await openScreen(admin);
      await press("Pair an app");
      await fillFields({ "App name": "Street reports" });
      api.switches.dropsReplies = true;
      await press("Create pairing");
      await findText(/A connection is needed/);
      api.switches.dropsReplies = false;
      await press("Create pairing");
      await findText(/^[0-9a-f]{64}$/);
      expect((await admin.get("/pairings")).items).toHaveLength(1);
    },
  );

  testScreen("Pairings", "shows a new key to copy", async (openScreen) => {
    await openScreen(admin);
    await press("Pair an app");
    await fillFields({ "App name": "Street reports" });
    await press("Create pairing");
    await press("Copy API key");
    await waitFor(() =>
      expect(native.clipboard.setStringAsync).toHaveBeenCalled(),
    );
    const [apiKey] = native.clipboard.setStringAsync.mock.lastCall;
    await findText(apiKey);
  });
});
