export function createProject(client, fields) {
  return client.post("/projects", { name: "January storm", ...fields });
}

export function createOutsideCost(client, workOrder, fields) {
  return client.post("/outside-costs", {
    workOrderId: workOrder.id,
    kind: "contract",
    vendor: "Acme Paving",
    date: "2026-01-12",
    amount: 500,
    ...fields,
  });
}
