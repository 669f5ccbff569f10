import { randomUUID } from "node:crypto";

import { buildFieldJob } from "@townkeep/mobile/src/utils/workLog/buildFieldJob";
import {
  buildOrderThread,
  queueComment,
} from "@townkeep/mobile/src/utils/threads";

import { setUpCrewFixture } from "../support/crewFixture";

const { postComment, TEST_POSITION } = globalThis.serverSide;

const fixture = setUpCrewFixture();

test("a comment and its photo follow a job that was itself unsent", async () => {
  const { admin, worker, organization, device, reconnect, fetchOrder } =
    fixture;
  await admin.patch(`/organizations/${organization.id}`, {
    fieldCanCreateOrders: true,
  });
  const job = buildFieldJob(device.runtime, {
    category: "road",
    assignees: [worker.member],
    position: TEST_POSITION,
  });
  const workOrder = { id: job.recordId, comments: [] };
  const comment = {
    id: randomUUID(),
    text: "The stump remains",
    photoKeys: [await device.storePhoto()],
  };
  await device.runtime.outbox.createRecords([job]);
  await queueComment(device.runtime, buildOrderThread(workOrder), comment);
  await device.restart();
  await reconnect();

  expect((await fetchOrder(workOrder)).comments).toMatchObject([comment]);
});

test("the office's answer is read offline after a restart", async () => {
  const { admin, order, device, reconnect } = fixture;
  await postComment(admin, { workOrderId: order.id, text: "The north gate" });
  await reconnect();
  await device.runtime.queryClient.invalidateQueries();
  await device.refresh();
  device.switches.isOffline = true;
  await device.restart();

  expect(device.getWorkOrder(order).comments).toMatchObject([
    { text: "The north gate" },
  ]);
});
