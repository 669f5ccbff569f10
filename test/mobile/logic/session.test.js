import { createHttpClient } from "@townkeep/mobile/src/api/httpClient";
import { createServerClock } from "@townkeep/mobile/src/store/serverClock";

import { setUpCrewFixture } from "../support/crewFixture";
import { createMemoryStorage } from "../support/memoryStorage";

const { waitUntil } = globalThis.serverSide;

describe("on a shared phone", () => {
  const fixture = setUpCrewFixture();

  beforeEach(async () => {
    const { device, order } = fixture;
    for (const hours of [1, 2, 3]) await device.logWork(order, { hours });
    await device.runtime.memberState.setValue("reportDraft", {
      text: "Unsaved",
    });
  });

  async function switchMember(client) {
    const { device } = fixture;
    await device.runtime.session.signOut();
    device.switches.isOffline = false;
    await device.signIn(client);
    await device.flush();
  }

  test("a colleague neither sees nor sends another member's items", async () => {
    await switchMember(fixture.colleague);

    expect(fixture.device.getItems()).toEqual([]);
    expect((await fixture.fetchOrder()).logEntries).toEqual([]);
  });

  test("items sync once, as their author, when the author signs in again", async () => {
    const { worker, colleague, fetchOrder } = fixture;
    await switchMember(colleague);
    await switchMember(worker);

    const authorIds = (await fetchOrder()).logEntries.map(
      ({ createdBy }) => createdBy,
    );
    expect(authorIds).toEqual(Array(3).fill(worker.member.id));
  });

  test("signing out clears everything but the member's own work", async () => {
    const { device } = fixture;
    await device.runtime.session.signOut();

    const otherValues = [
      ...device.storage.values,
      ...device.storage.cacheValues,
    ].filter(
      ([key]) =>
        !/:(outbox:|member:|signOut:|clockOffset|clockReadings)/.test(key),
    );
    expect(otherValues.map(([, json]) => JSON.parse(json))).toEqual([
      {
        serverUrl: "https://town.example",
        token: null,
        member: null,
        organization: null,
      },
    ]);
  });

  test("a colleague sees no draft or timer of another member", async () => {
    const { device, order, colleague } = fixture;
    await device.runtime.timer.start(order);
    await switchMember(colleague);

    expect(Object.keys(device.runtime.memberState.store.getState())).toEqual([
      "lastSyncedAt",
    ]);
  });

  test("a draft and its photo outlast a sign-out", async () => {
    const { device, worker } = fixture;
    const photoKeys = [await device.storePhoto()];
    await device.runtime.memberState.setValue("reportDraft", { photoKeys });
    await switchMember(worker);

    expect(device.runtime.memberState.getValue("reportDraft")).toEqual({
      photoKeys,
    });
    expect([...device.photos.keys()]).toEqual(photoKeys);
  });

  test("the timer and drafts outlast a deactivation", async () => {
    const { device, admin, worker, order, reconnect } = fixture;
    await device.runtime.timer.start(order);
    await admin.patch(`/members/${worker.member.id}`, { active: false });
    await reconnect();
    await waitUntil(() => !device.getSession().token);
    await admin.patch(`/members/${worker.member.id}`, { active: true });
    await device.signIn(worker);

    expect(device.runtime.memberState.store.getState()).toMatchObject({
      timer: { workOrderId: order.id },
      reportDraft: { text: "Unsaved" },
    });
  });

  test("items are not sent to another server", async () => {
    const { device, worker } = fixture;
    await device.runtime.session.signOut();
    device.switches.isOffline = false;
    await device.runtime.session.changeServer("https://other.example");
    await device.signIn(worker);

    expect(device.getItems()).toEqual([]);
  });

  test("a sign-out made offline revokes the token later, also after a restart", async () => {
    const { device, server } = fixture;
    const { token } = device.getSession();
    await device.runtime.session.signOut();
    await device.restart();
    device.switches.isOffline = false;
    await device.runtime.session.sendPendingSignOuts();

    await expect(server.createClient(token).get("/me")).rejects.toMatchObject({
      status: 401,
    });
    expect(JSON.stringify([...device.storage.values])).not.toContain(token);
  });

  test("starting another member's session revokes the previous one", async () => {
    const { device, server, colleague } = fixture;
    const { token } = device.getSession();
    device.switches.isOffline = false;
    await device.signIn(colleague);
    await waitUntil(
      () => !JSON.stringify([...device.storage.values]).includes(token),
    );

    await expect(server.createClient(token).get("/me")).rejects.toMatchObject({
      status: 401,
    });
  });

  test("a network failure signs nobody out", async () => {
    const { device } = fixture;
    await expect(device.refresh()).rejects.toMatchObject({
      isNetworkError: true,
    });
    await device.restart();

    expect(device.getSession().token).toEqual(expect.any(String));
  });

  test("an expired session keeps the items and drafts for the same member", async () => {
    const { device, server, worker, reconnect } = fixture;
    await server.createClient(device.getSession().token).post("/auth/logout");
    await reconnect();
    await waitUntil(() => !device.getSession().token);
    await device.signIn(worker);

    expect(device.getItems().map(({ state }) => state)).toEqual([
      "pending",
      "pending",
      "pending",
    ]);
    expect(device.runtime.memberState.getValue("reportDraft")).toEqual({
      text: "Unsaved",
    });
  });
});

test("a Wi-Fi sign-in page's 200 is a network error, not an acceptance", async () => {
  const http = createHttpClient({
    getCredentials: () => ({}),
    onExchange: jest.fn(),
    adapter: async (config) => ({
      status: 200,
      headers: {},
      data: "<html>Accept the terms</html>",
      config,
    }),
  });

  await expect(http.post("/log-entries")).rejects.toMatchObject({
    isNetworkError: true,
  });
});

test("the clock follows a server that is an hour ahead, also after a restart", async () => {
  const storage = createMemoryStorage().methods;
  jest.useFakeTimers({ now: Date.parse("2026-01-12T08:00:00Z") });
  createServerClock(storage).synchronize("2026-01-12T09:00:00Z", Date.now());

  const restartedClock = createServerClock(storage);
  await restartedClock.restore();
  const now = restartedClock.now();
  jest.useRealTimers();

  expect(now).toBe("2026-01-12T09:00:00.000Z");
});
