import { randomUUID } from "node:crypto";

import map from "lodash/map";
import sortBy from "lodash/sortBy";

import { setFieldAssetAccess } from "../../../support/assetFactories";

const { createAsset, TEST_POSITION } = globalThis.serverSide;

const CONDITIONS = ["excellent", "good", "fair", "poor", "critical"];

function createAssetModel(id) {
  return { id, condition: null, ratingIds: [], reportIds: [], jobIds: [] };
}

async function queueRecord({ device }, recordType, fields) {
  const { outbox, clock } = device.runtime;
  const recordId = randomUUID();
  await outbox.createRecords([
    {
      recordType,
      recordId,
      workOrderId: recordType === "workOrder" ? recordId : undefined,
      payload: { ...fields, savedAt: clock.now() },
    },
  ]);
  return recordId;
}

// Every asset of a day has one tag, as if other phones had added it too.
async function addAsset(day) {
  const id = await queueRecord(day, "asset", {
    name: day.name,
    tag: day.name,
    type: "other",
    ...TEST_POSITION,
  });
  day.expected.assets.push(createAssetModel(id));
}

async function rateAsset(day) {
  const asset = day.expected.assets.at(-1);
  asset.condition = day.choose(CONDITIONS);
  const id = await queueRecord(day, "conditionRating", {
    assetId: asset.id,
    condition: asset.condition,
    at: new Date(Date.UTC(2026, 0, 1, asset.ratingIds.length)).toISOString(),
  });
  asset.ratingIds.push(id);
}

async function reportOnAsset(day) {
  const asset = day.expected.assets.at(-1);
  const id = await queueRecord(day, "issue", {
    assetId: asset.id,
    category: "other",
    text: "Leaning",
    ...TEST_POSITION,
  });
  asset.reportIds.push(id);
}

async function startJobOnAsset(day) {
  const asset = day.expected.assets.at(-1);
  const id = await queueRecord(day, "workOrder", {
    assetId: asset.id,
    title: "Straighten post",
    category: "other",
    priority: "normal",
    ...TEST_POSITION,
  });
  asset.jobIds.push(id);
}

async function verifyAsset(admin, { id, ...expected }) {
  const getSortedIds = (records) => sortBy(map(records, "id"));
  const ratings = await admin.get("/condition-ratings", { assetId: id });
  const jobs = await admin.get("/work-orders", { assetId: id });
  expect({
    condition: (await admin.get(`/assets/${id}`)).condition,
    ratingIds: map(ratings.items, "id").reverse(),
    reportIds: getSortedIds((await admin.get(`/assets/${id}/history`)).reports),
    jobIds: getSortedIds(jobs.items),
  }).toEqual({
    ...expected,
    reportIds: sortBy(expected.reportIds),
    jobIds: sortBy(expected.jobIds),
  });
  // Unassigning keeps the next day's device from fetching these jobs.
  for (const jobId of expected.jobIds)
    await admin.patch(`/work-orders/${jobId}`, { assigneeIds: [] });
}

export const assets = {
  async setUp({ admin, expected, name }) {
    await setFieldAssetAccess(admin, true);
    const { id } = await createAsset(admin, { name, tag: name });
    expected.assets = [createAssetModel(id)];
  },
  actions: [
    [1, addAsset],
    [1, rateAsset],
    [1, (day) => day.choose([reportOnAsset, startJobOnAsset])(day)],
  ],
  async verify({ admin, expected, name }) {
    const { items } = await admin.get("/assets", { q: name });
    expect(items).toHaveLength(expected.assets.length);
    for (const asset of expected.assets) await verifyAsset(admin, asset);
  },
};
