import { randomUUID } from "node:crypto";

import { createKeyedLock } from "@townkeep/domain/keyedLock.js";
import { refreshOfflineData } from "@townkeep/mobile/src/store/backgroundSync";
import { createRuntime } from "@townkeep/mobile/src/store/createRuntime";
import { getWorkOrderKey } from "@townkeep/mobile/src/store/offlineQueries";
import { overlayWorkOrderDetail } from "@townkeep/mobile/src/store/outbox/overlay";
import {
  buildCrewRecords,
  buildStatusChange,
  buildTarget,
  moveRecord,
} from "@townkeep/mobile/src/utils/workLog/workRecords";
import mapValues from "lodash/mapValues";

import { createInMemoryApi } from "../../../dev/standIns/inMemoryApi";
import { createMemoryStorage } from "./memoryStorage";

const { TEST_PASSWORD, buildSpan, createImage } = globalThis.serverSide;

function createMemoryPhotoStore(photos) {
  return {
    getFilePart: async (id) => photos.get(id) ?? null,
    remove: async (id) => photos.delete(id),
    listIds: async () => [...photos.keys()],
  };
}

/**
 * The app's real runtime without its screens, on storage that survives `restart()`. After a
 * restart the former process is dead: each of its storage and network calls hangs forever.
 */
export function createTestDevice(server) {
  const storage = createMemoryStorage();
  const photos = new Map();
  const { switches, createApi } = createInMemoryApi(server);
  const device = { storage, photos, switches, runtime: null };
  let currentProcess = null;

  function guardMethods(process, methods) {
    function checkAlive() {
      process.remainingSteps -= 1;
      if (process.remainingSteps > 0) return undefined;
      process.onCrash?.();
      return new Promise(() => {});
    }
    return mapValues(methods, (method) => async (...args) => {
      const pendingForever = checkAlive();
      return (
        pendingForever ?? Promise.resolve(method(...args)).finally(checkAlive)
      );
    });
  }

  function stop() {
    if (!currentProcess) return;
    currentProcess.remainingSteps = 0;
    device.runtime.outbox.setOwner(null);
    device.runtime.queryClient.clear();
  }

  async function restart() {
    stop();
    const process = { remainingSteps: Infinity };
    currentProcess = process;
    device.runtime = createRuntime({
      createApi: (options) => guardMethods(process, createApi(options)),
      defaultServerUrl: "https://town.example",
      storage: guardMethods(process, storage.methods),
      cacheStorage: guardMethods(process, storage.cacheMethods),
      photoStore: guardMethods(process, createMemoryPhotoStore(photos)),
      downloadThumbnail: () => device.downloadThumbnail(),
      createId: randomUUID,
      withLock: createKeyedLock(),
    });
    await device.runtime.session.restore();
  }

  /** The order as its detail screen would show it, or undefined if the device does not have it. */
  function getWorkOrder({ id }) {
    const cached = device.runtime.queryClient.getQueryData(getWorkOrderKey(id));
    return cached && overlayWorkOrderDetail(cached, device.getItems());
  }

  /** Saves the log entry form, and returns the records that it queued. */
  async function saveLog(workOrder, { start, hours, ...fields } = {}) {
    const records = buildCrewRecords(device.runtime, workOrder, {
      id: randomUUID(),
      members: [device.getSession().member],
      equipment: [],
      overtime: false,
      notes: "",
      materials: [],
      photoKeys: [],
      ...buildSpan({ start, hours }),
      ...fields,
    });
    await device.runtime.outbox.createRecords(records);
    return records;
  }

  const getEntryTarget = (workOrder, id) =>
    buildTarget(workOrder, "logEntry", id);

  return Object.assign(device, {
    stop,
    restart,
    getWorkOrder,
    saveLog,
    getItems: () => device.runtime.outbox.store.getState().items,
    downloadThumbnail: () => Promise.reject(new Error("No thumbnail is set.")),
    getSession: () => device.runtime.session.store.getState(),
    flush: () => device.runtime.outbox.flush(),
    refresh: () => refreshOfflineData(device.runtime),

    async signIn({ email }) {
      if (!device.runtime) await restart();
      const { token } = await server
        .createClient()
        .post("/auth/login", { email, password: TEST_PASSWORD });
      await device.runtime.session.start(token);
      await device.refresh();
    },

    /** Starts sending, ends the process after `stepCount` storage or network steps, and restarts. */
    async crashWhileSending(stepCount) {
      const crash = new Promise((onCrash) =>
        Object.assign(currentProcess, { remainingSteps: stepCount, onCrash }),
      );
      await Promise.race([device.flush(), crash]);
      await restart();
    },

    async storePhoto() {
      const key = randomUUID();
      photos.set(
        key,
        new Blob([
          await createImage({ width: 8, height: 8 }).jpeg().toBuffer(),
        ]),
      );
      return key;
    },

    /** Saves the log entry form, and returns the id of its first entry. */
    logWork: async (workOrder, fields) =>
      (await saveLog(workOrder, fields))[0].recordId,

    /** Returns the id of the change. */
    async changeStatus(workOrder, to) {
      const change = buildStatusChange(
        device.runtime,
        getWorkOrder(workOrder),
        { to },
      );
      await device.runtime.outbox.createRecords([change]);
      return change.recordId;
    },
    correctEntry: (workOrder, id, changes, photoChanges) =>
      device.runtime.outbox.updateRecord(getEntryTarget(workOrder, id), {
        changes,
        ...photoChanges,
      }),
    deleteEntry: (workOrder, id) =>
      device.runtime.outbox.deleteRecord(getEntryTarget(workOrder, id)),

    moveEntry(sourceOrder, id, targetOrder) {
      const entry = getWorkOrder(sourceOrder).logEntries.find(
        (candidate) => candidate.id === id,
      );
      return moveRecord(
        device.runtime.outbox,
        getEntryTarget(sourceOrder, id),
        targetOrder,
        entry,
      );
    },
  });
}
