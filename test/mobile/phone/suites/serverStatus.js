import { fillFields, findText, press } from "../support/actions";
import { admin, launchApp, server } from "../support/app";
import { testScreen } from "../support/testScreen";

function recordUnconfirmedRestore() {
  server.context.db
    .prepare(
      `INSERT INTO restores (id, org_id, backup_at, restored_at, needs_confirmation)
       VALUES ('restore', ?, '2026-01-12T07:30:00.000Z', '2026-01-13T15:00:00.000Z', 1)`,
    )
    .run(admin.organization.id);
}

describe("server status", () => {
  test("Home opens the checklist after a restore", async () => {
    recordUnconfirmedRestore();
    await launchApp({ client: admin });
    await findText("Confirm the next numbers");
  });

  testScreen(
    "RestoreChecklist",
    "confirms the next invoice number",
    async (openScreen) => {
      recordUnconfirmedRestore();
      await openScreen(admin);
      await fillFields({ "Next invoice number": "42" });
      await press("Finish checklist");
      await findText("Invoices continue at number 42.");
    },
  );

  test("Home warns an administrator of failing mail", async () => {
    server.context.db.exec(
      `INSERT INTO mail_queue (recipient, subject, body, attempt_count, next_attempt_at, created_at)
       VALUES ('ana@town.example', 'Invite', '', 3, '2026-01-12T08:00:00.000Z', '2026-01-12T07:30:00.000Z')`,
    );
    await launchApp({ client: admin });
    await findText(/E-mail has been failing since .* 1 message is waiting/);
  });
});
