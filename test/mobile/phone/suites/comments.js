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
  createAssignment,
  killApp,
  launchApp,
  server,
  setConnected,
} from "../support/app";
import {
  createPickerResult,
  getSharedFile,
  native,
  setPickedDocument,
} from "../support/nativeModules";
import { testScreen } from "../support/testScreen";

const { createAsset, createIssue, listComments, postComment, uploadPdf } =
  globalThis.serverSide;

function expectComments(thread, expected) {
  return waitFor(async () =>
    expect(await listComments(admin, thread)).toMatchObject(expected),
  );
}

async function createOrderThread() {
  const { worker, workOrder } = await createAssignment();
  return {
    worker,
    thread: { workOrderId: workOrder.id },
    path: `work-orders/${workOrder.id}`,
  };
}

async function typeFirstComment(text) {
  await press("More actions");
  await press("Write a comment");
  await fillFields({ Comment: text });
}

describe("comments", () => {
  testScreen("NewComment", "names its work order", async (openScreen) => {
    const { worker, thread } = await createOrderThread();
    await openScreen(worker, {}, thread);
    await findText("#1 Patch pothole");
  });

  testScreen(
    "NewComment",
    "sends an offline comment with its photo and PDF after a restart",
    async () => {
      const { worker, thread, path } = await createOrderThread();
      const name = '桥 "north".pdf';
      setPickedDocument({ name, text: "%PDF-1.7" });
      native.imagePicker.launchCameraAsync.mockResolvedValue(
        await createPickerResult(),
      );
      await launchApp({ client: worker, path });
      await typeFirstComment("Which gate?");
      setConnected(false);
      await press("Take photo");
      await findLabeled("View photo 1");
      await press("Attach a PDF");
      await findText(name);
      await press("Post comment");
      await findText("Pending sync");
      killApp();
      setConnected(true);
      await launchApp();

      await expectComments(thread, [
        {
          text: "Which gate?",
          photoKeys: [expect.any(String)],
          files: [{ name }],
        },
      ]);
    },
  );

  test("keep an unposted draft across a restart", async () => {
    const { worker, path } = await createOrderThread();
    await launchApp({ client: worker, path });
    await typeFirstComment("Which ga");
    await press("Back");
    killApp();
    await launchApp({ path });
    await press("Finish your comment");

    expect((await findLabeled("Comment")).props.value).toBe("Which ga");
  });

  test("refuse to be empty", async () => {
    const { worker, path } = await createOrderThread();
    await launchApp({ client: worker, path });
    await typeFirstComment(" ");
    await press("Post comment");

    await findText("Write something, or attach a photo or a PDF.");
  });

  test("lead from a notification to the PDF in the share sheet", async () => {
    const { worker, thread } = await createOrderThread();
    await postComment(admin, {
      ...thread,
      mediaKeys: [await uploadPdf(admin)],
    });
    await launchApp({ client: worker, path: "notifications" });
    await press("Which gate?");
    await press("Download permit.pdf");

    await waitFor(() =>
      expect(getSharedFile()).toMatchObject({
        name: "permit.pdf",
        mimeType: "application/pdf",
      }),
    );
  });

  testScreen("EditComment", "corrects the text and removes a PDF", async () => {
    const thread = { assetId: (await createAsset(admin)).id };
    await postComment(admin, {
      ...thread,
      mediaKeys: [await uploadPdf(admin)],
    });
    await launchApp({ client: admin, path: `assets/${thread.assetId}` });
    await press(/^Edit your comment/);
    await fillFields({ Comment: "Which key?" });
    await press("Remove permit.pdf");
    await press("Save comment");

    await expectComments(thread, [{ text: "Which key?", files: [] }]);
  });

  test("are deleted after a question", async () => {
    const { worker, thread, path } = await createOrderThread();
    await postComment(worker, thread);
    await launchApp({ client: worker, path });
    await press(/^Edit your comment/);
    await press("Delete comment");
    await press("Delete");

    await expectComments(thread, []);
  });

  test("on a report can be corrected from Unsent work after a refusal", async () => {
    const thread = { issueId: (await createIssue(admin)).id };
    const refusal = { status: 400, code: "invalid", message: "Not that." };
    api.switches.override = ({ body }) =>
      String(body).includes("Refused") && { refusal };
    await launchApp({ client: admin, path: `inbox/${thread.issueId}` });
    await typeFirstComment("Refused");
    await press("Post comment");
    await press(/1 item needs/);
    await press("Edit");
    await fillFields({ Comment: "Accepted" });
    await press("Save comment");

    await expectComments(thread, [{ text: "Accepted" }]);
  });

  test("that say it is not fixed are found from Home, and their flag is cleared", async () => {
    const { id, submittedAt } = await createIssue(admin);
    server.context.db
      .prepare("UPDATE issues SET not_fixed_at = ? WHERE id = ?")
      .run(submittedAt, id);
    await launchApp({ client: admin });
    await press("Read comment");
    await press("Clear flag");

    await waitFor(async () =>
      expect((await admin.get(`/issues/${id}`)).notFixedAt).toBeNull(),
    );
  });
});
