import {
  fillFields,
  findText,
  pickDateTime,
  press,
  waitFor,
} from "../support/actions";
import { admin, createAssignment, setConnected } from "../support/app";
import { testScreen } from "../support/testScreen";

const { createIssue, createWorkOrder } = globalThis.serverSide;

async function fillReport(address = "4 Mill Lane") {
  await press("Road");
  await fillFields({ "What is the problem?": "Deep hole", Address: address });
}

function expectSavedIssue(expectedFields) {
  return waitFor(async () =>
    expect((await admin.get("/issues")).items).toMatchObject([expectedFields]),
  );
}

describe("the phone desk", () => {
  testScreen(
    "TakeReport",
    "shows the number as the report is saved",
    async (openScreen) => {
      await openScreen(admin);
      await fillReport();
      await press("Save report");
      await findText("Saved as report #1 · 4 Mill Lane");
    },
  );

  testScreen(
    "TakeReport",
    "records how and when a letter arrived",
    async (openScreen) => {
      await openScreen(admin);
      await fillReport();
      await press("Letter");
      await press("Earlier");
      await pickDateTime("Date received", "2026-01-12T00:30");
      await pickDateTime("Time received", "2001-01-15T08:00");
      await press("Save report");
      await expectSavedIssue({
        channel: "letter",
        submittedAt: "2026-01-12T13:00:00.000Z",
      });
    },
  );

  testScreen(
    "TakeReport",
    "shows what is open at the typed address",
    async (openScreen) => {
      await createWorkOrder(admin, { address: "138 Main Street" });
      await createIssue(admin, {
        address: "138 Main Street",
        text: "Big hole",
      });
      await openScreen(admin);
      await fillReport("138 main st");
      await findText("Work order #1 Patch pothole");
      await findText("Report #1: Big hole");
    },
  );

  testScreen(
    "ReportProblem",
    "warns that an urgent report needs a signal",
    async (openScreen) => {
      await openScreen((await createAssignment()).worker);
      await fillReport();
      setConnected(false);
      await press("Urgent");
      await press("Save report");
      await findText(/nobody is alerted until you have a signal/);
      setConnected(true);
      await expectSavedIssue({ urgent: true, channel: "crew" });
    },
  );

  testScreen(
    "Inbox",
    "finds a caller's decided report, which says what to tell them",
    async (openScreen) => {
      const { id } = await createIssue(admin, {
        reporterContact: "(845) 555-0123",
      });
      await admin.post(`/issues/${id}/convert`, {});
      await openScreen(admin, {}, { q: "8455550123" });
      await press(/^Report #1/);
      await findText(
        "The work is waiting for a crew, and it has no due date yet.",
      );
    },
  );

  testScreen("IssueDetail", "marks a report urgent", async (openScreen) => {
    await openScreen(admin, await createIssue(admin));
    await press("Mark urgent");
    await findText(/it is marked urgent/);
  });

  testScreen(
    "CorrectIssue",
    "corrects the caller's number",
    async (openScreen) => {
      const issue = await createIssue(admin, { reporterContact: "555-0101" });
      await openScreen(admin, issue);
      await fillFields({ "Reporter's contact": "555-0110" });
      await press("Save");
      await expectSavedIssue({
        reporterContact: "555-0110",
        category: "Pothole",
        submittedAt: issue.submittedAt,
      });
    },
  );
});
