import { screen } from "@testing-library/react-native";

import { findText, pickDateTime, press, waitFor } from "../support/actions";
import {
  admin,
  createAssignment,
  killApp,
  launchApp,
  server,
} from "../support/app";
import { testScreen } from "../support/testScreen";

const {
  allocateEquipment,
  changeStatus,
  createEquipment,
  getWorkOrder,
  logWork,
} = globalThis.serverSide;

function expectCostTotal(workOrder, costTotal) {
  return waitFor(async () =>
    expect(await getWorkOrder(admin, workOrder)).toMatchObject({ costTotal }),
  );
}

const retireEquipment = ({ id }) =>
  admin.patch(`/equipment/${id}`, { status: "out_of_service" });

describe("late work", () => {
  testScreen(
    "LogWork",
    "saves the timer of a worker who was taken off the order",
    async (openScreen) => {
      const { worker, workOrder } = await createAssignment();
      await openScreen(worker, { workOrderId: workOrder.id });
      await press("Start timer");
      await findText("Stop timer");
      killApp();
      await admin.patch(`/work-orders/${workOrder.id}`, { assigneeIds: [] });

      await openScreen(worker, { workOrderId: workOrder.id });
      await press("Stop timer");
      await press("Save");

      await findText("Your work on #1 is saved.");
      await expectCostTotal(workOrder, 0.5);
    },
  );

  testScreen(
    "LogWork",
    "offers the timer's crew after all of them were taken off the order",
    async (openScreen) => {
      const { worker, workOrder } = await createAssignment();
      const orderPath = `/work-orders/${workOrder.id}`;
      const colleague = await admin.post("/members", {
        name: "Tom Third",
        hourlyRate: 60,
      });
      await admin.patch(orderPath, { addAssigneeIds: [colleague.id] });
      await openScreen(worker, { workOrderId: workOrder.id });
      await press("Start timer");
      await findText("Stop timer");
      killApp();
      await admin.patch(orderPath, { assigneeIds: [] });
      // This sync removes the device's copy of the order.
      await launchApp();
      await findText(/Ready to work offline/);
      killApp();

      await openScreen(worker, { workOrderId: workOrder.id });
      await press("Tom Third");
      await press("Save");

      await expectCostTotal(workOrder, 1.5);
    },
  );

  testScreen(
    "WorkOrderDetail",
    "lets the office log work on a cancelled order",
    async (openScreen) => {
      const { workOrder } = await createAssignment();
      await changeStatus(admin, workOrder, "cancelled");
      await openScreen(admin, workOrder);
      await press("Log work");
      await press("Save");
      await expectCostTotal(workOrder, 30);
    },
  );

  testScreen(
    "WorkOrderDetail",
    "shows unbilled work, and offers to edit only that",
    async (openScreen) => {
      const { worker, workOrder } = await createAssignment();
      await logWork(worker, workOrder);
      await changeStatus(worker, workOrder, "completed");
      await admin.post("/invoices", {
        workOrderIds: [workOrder.id],
        billTo: "Granite Mutual",
      });
      await logWork(worker, workOrder, { hours: 1 });
      await openScreen(admin, workOrder);

      await findText(/^\$30.00 of this cost arrived after invoicing/);
      await findText("Not billed");
      expect(
        screen.getByLabelText(/^Edit Ana Field/).props.accessibilityLabel,
      ).toBe("Edit Ana Field, 1 h");
    },
  );

  testScreen(
    "WorkOrderDetail",
    "lists a superseded change as not applied",
    async (openScreen) => {
      const { worker, workOrder } = await createAssignment();
      const { end: at } = await logWork(worker, workOrder);
      await changeStatus(admin, workOrder, "on_hold");
      await changeStatus(worker, workOrder, "completed", { at });
      await openScreen(worker, workOrder);
      await findText("Complete not applied");
    },
  );

  testScreen(
    "AllocateEquipment",
    "books a machine for the hour before it went out of service",
    async (openScreen) => {
      const { worker, workOrder } = await createAssignment();
      const truck = await createEquipment(admin);
      await logWork(worker, workOrder);
      await retireEquipment(truck);
      await openScreen(worker, { workOrderId: workOrder.id });
      await press("More equipment");
      await press("Dump truck");
      await press("Save");
      await expectCostTotal(workOrder, 125);
    },
  );

  testScreen(
    "EditEquipmentUse",
    "warns that a date after the machine went out of service is refused",
    async (openScreen) => {
      const { worker, workOrder } = await createAssignment();
      const truck = await createEquipment(admin);
      const use = await allocateEquipment(worker, workOrder, truck);
      await retireEquipment(truck);
      await openScreen(worker, use);
      await pickDateTime("Date", "2090-01-12T12:00");
      await findText(/Dump truck went out of service before this work began/);
    },
  );
});

describe("notifications", () => {
  testScreen(
    "Notifications",
    "lets a worker who was taken off an order log their earlier work",
    async (openScreen) => {
      const { worker, workOrder } = await createAssignment();
      await admin.patch(`/work-orders/${workOrder.id}`, { assigneeIds: [] });
      await openScreen(worker);
      await press("You were taken off");
      await press("Save");
      await expectCostTotal(workOrder, 30);
    },
  );

  testScreen(
    "Notifications",
    "gives a hold's location and reason",
    async (openScreen) => {
      const { worker, workOrder } = await createAssignment({
        address: "4 Elm St",
      });
      await logWork(worker, workOrder);
      await changeStatus(admin, workOrder, "on_hold", { note: "Gas line" });
      await openScreen(worker);
      await findText("4 Elm St");
      await findText("Gas line");
    },
  );

  testScreen(
    "Notifications",
    "opens a notification of an unknown kind",
    async (openScreen) => {
      const { worker } = await createAssignment();
      server.context.db.exec(
        "UPDATE notifications SET kind = 'from_a_later_release'",
      );
      await openScreen(worker);
      await press("Updated");
      await findText("Work order #1");
    },
  );
});
