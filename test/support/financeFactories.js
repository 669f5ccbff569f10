import Papa from "papaparse";

import { changeStatus, createWorkOrder, logWork } from "./factories.js";

/** A completed order with one log entry, which `entryFields` describe. */
export async function createCompletedOrder(
  client,
  { orderFields, ...entryFields } = {},
) {
  const workOrder = await createWorkOrder(client, orderFields);
  await logWork(client, workOrder, entryFields);
  await changeStatus(client, workOrder, "completed");
  return workOrder;
}

export function createInvoice(client, workOrders, fields) {
  return client.post("/invoices", {
    workOrderIds: workOrders.map(({ id }) => id),
    billTo: "Granite Mutual",
    ...fields,
  });
}

/** The rows of a CSV file as objects keyed by heading, with numbers parsed. */
export function parseCsv(buffer) {
  return Papa.parse(buffer.toString(), {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  }).data;
}

export function pickColumns(rows, ...fields) {
  return rows.map((row) => fields.map((field) => row[field]));
}
