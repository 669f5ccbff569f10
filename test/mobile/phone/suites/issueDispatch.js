import { findText, press, waitFor } from "../support/actions";
import { admin } from "../support/app";
import { findMap } from "../support/map";
import { testScreen } from "../support/testScreen";

const { changeStatus, createIssue, createWorkOrder, logWork, TEST_POSITION } =
  globalThis.serverSide;

const listOrders = async () => (await admin.get("/work-orders")).items;

describe("dispatching reports", () => {
  testScreen(
    "Inbox",
    "converts each report, and names the one without a location",
    async (openScreen) => {
      await createIssue(admin);
      await createIssue(admin);
      await createIssue(admin, { lat: 0, lng: 0 });
      await openScreen(admin);
      await press("Select all");
      await press("Convert");
      await press(admin.member.name);
      await press("Create work orders");
      await findText("It has no address and no pin.");
      const assignment = { assigneeIds: [admin.member.id] };
      expect(await listOrders()).toMatchObject([assignment, assignment]);
    },
  );

  testScreen(
    "Inbox",
    "centers the conversion's map on the selected reports",
    async (openScreen) => {
      await createWorkOrder(admin);
      await createIssue(admin, { lat: 10, lng: 20 });
      await createIssue(admin, { lat: 10.2, lng: 20 });
      await openScreen(admin);
      await press("Select all");
      await press("Convert");
      expect((await findMap()).props.initialRegion).toMatchObject({
        latitude: expect.closeTo(10.1),
        longitude: expect.closeTo(20),
      });
    },
  );

  testScreen(
    "Inbox",
    "shows the distances before a merge",
    async (openScreen) => {
      await createIssue(admin);
      await createIssue(admin, { lat: TEST_POSITION.lat + 0.01 });
      await openScreen(admin);
      await press("Select all");
      await press("Merge");
      await findText(/^1,112 m away/);
      await press("Merge into one order");
      await press("Create work order");
      await findText("Work order #1 created.");
      expect(
        (await admin.get("/issues", { state: "duplicate" })).items,
      ).toHaveLength(1);
    },
  );

  testScreen(
    "IssueDetail",
    "asks before linking to work that was finished earlier",
    async (openScreen) => {
      const workOrder = await createWorkOrder(admin);
      await logWork(admin, workOrder);
      await changeStatus(admin, workOrder, "completed");
      await openScreen(admin, await createIssue(admin));
      await press("Duplicate");
      await press("#1 Patch pothole");
      await press("Link anyway");
      await findText("1 report marked as duplicate of #1.");
    },
  );

  testScreen(
    "IssueDetail",
    "asks about nearby work whose earlier completion has just been synced",
    async (openScreen) => {
      const workOrder = await createWorkOrder(admin);
      const { end } = await logWork(admin, workOrder);
      await openScreen(admin, await createIssue(admin));
      await findText("Unfinished work nearby");
      await changeStatus(admin, workOrder, "completed", { at: end });
      await press("Mark as duplicate of #1");
      await press("Link anyway");
      await findText("1 report marked as duplicate of #1.");
    },
  );

  testScreen(
    "WorkOrderDetail",
    "opens a cancelled order's report, which links to another order",
    async (openScreen) => {
      const issue = await createIssue(admin);
      const cancelledOrder = await admin.post(`/issues/${issue.id}/convert`);
      await changeStatus(admin, cancelledOrder, "cancelled");
      const { id } = await createWorkOrder(admin);
      await openScreen(admin, cancelledOrder);
      await press("Open report");
      await press("Link to another order");
      await press("#2 Patch pothole");
      await waitFor(async () =>
        expect((await admin.get(`/issues/${issue.id}`)).workOrderId).toBe(id),
      );
    },
  );
});
