import { randomUUID } from "node:crypto";

import { createApi } from "@townkeep/mobile/src/api/createApi";

import { createInMemoryApi } from "../../../dev/standIns/inMemoryApi";

const {
  startTestServer,
  startInMemoryTestServer,
  createAdmin,
  buildSpan,
  createImage,
  TEST_POSITION,
} = globalThis.serverSide;

const WORK_ORDER = {
  title: "Patch pothole",
  category: "road",
  priority: "normal",
  ...TEST_POSITION,
};

async function connectAsAdmin(server, createApiForServer) {
  const { token } = await createAdmin(server);
  return createApiForServer({
    getCredentials: () => ({ serverUrl: server.url, token }),
    onExchange: jest.fn(),
  });
}

describe.each([
  {
    name: "the HTTP client",
    startServer: startTestServer,
    getApiFactory: () => createApi,
  },
  {
    name: "the in-memory API",
    startServer: startInMemoryTestServer,
    getApiFactory: (server) => createInMemoryApi(server).createApi,
  },
])("$name", ({ startServer, getApiFactory }) => {
  let server;
  let api;

  beforeAll(async () => {
    server = await startServer();
    api = await connectAsAdmin(server, getApiFactory(server));
  });
  afterAll(() => server.stop());

  async function createEntry() {
    const { id: workOrderId } = await api.createWorkOrder(WORK_ORDER);
    return api.createLogEntry({ workOrderId, ...buildSpan() });
  }

  test("creates a record and reads it back", async () => {
    const { workOrderId } = await createEntry();
    expect(await api.getWorkOrder(workOrderId)).toMatchObject({
      costTotal: 100,
    });
  });

  test("encodes query parameters", async () => {
    await api.createWorkOrder({ ...WORK_ORDER, title: "Café & bakery" });
    expect(
      (await api.listWorkOrders({ q: "café &", assetId: undefined })).items,
    ).toMatchObject([{ title: "Café & bakery" }]);
  });

  test("uploads a photo and patches it on", async () => {
    const entry = await createEntry();
    const { key } = await api.uploadPhoto(
      randomUUID(),
      new Blob([await createImage().jpeg().toBuffer()]),
    );
    expect(
      (await api.patchLogEntry(entry.id, { addPhotoKeys: [key] })).photoKeys,
    ).toEqual([key]);
  });

  test("deletes a record", async () => {
    const entry = await createEntry();
    await api.deleteLogEntry(entry.id);
    expect((await api.getWorkOrder(entry.workOrderId)).logEntries).toEqual([]);
  });

  test("runs a query that the server gives to its task runner", async () => {
    await api.createAsset({ name: "Bench", type: "other", ...TEST_POSITION });
    expect(
      (await api.listAssetClusters({ bbox: "-73,42,-72,43" })).items,
    ).toMatchObject([{ count: 1, label: "Bench" }]);
  });

  test("rejects with the server's status, code and fields", async () => {
    await expect(
      api.createWorkOrder({ ...WORK_ORDER, title: "" }),
    ).rejects.toMatchObject({
      status: 400,
      code: "invalid",
      isRejection: true,
      fields: { title: "Enter a title." },
    });
  });
});

test("the in-memory API's delay lets a later request overtake an earlier one", async () => {
  const server = startInMemoryTestServer();
  const { switches, createApi: createDelayedApi } = createInMemoryApi(server);
  const api = await connectAsAdmin(server, createDelayedApi);
  switches.override = ({ body }) => ({
    delayMs: body.includes("Delayed") ? 500 : 0,
  });

  const workOrders = await Promise.all([
    api.createWorkOrder({ ...WORK_ORDER, title: "Delayed" }),
    api.createWorkOrder(WORK_ORDER),
  ]);

  expect(workOrders.map(({ number }) => number)).toEqual([2, 1]);
});
