const { waitUntil } = globalThis.serverSide;

const FAULTS = [
  { isOffline: true },
  { dropsReplies: true },
  { refusal: { status: 503, code: "server_error", message: "Unavailable." } },
];

/** Runs `task` while `override` replaces the day's random faults. */
export async function runWithOverride({ device }, override, task) {
  const formerOverride = device.switches.override;
  device.switches.override = override;
  await task();
  device.switches.override = formerOverride;
}

function sendOutbox({ device }) {
  return device.flush();
}

function toggleSignal(day) {
  day.hasSignal = !day.hasSignal;
}

function refetchOrders({ device }) {
  return device.runtime.queryClient
    .invalidateQueries()
    .then(device.refresh)
    .catch(() => {});
}

function crashWhileSending({ device, random }) {
  return device.crashWhileSending(1 + Math.floor(random() * 60));
}

async function expireSession(day) {
  const { device, server, worker } = day;
  await server.createClient(device.getSession().token).post("/auth/logout");
  await device.flush();
  await runWithOverride(day, null, async () => {
    await device.refresh().catch(() => {});
    await waitUntil(() => !device.getSession().token);
    await device.signIn(worker);
  });
}

export const deviceFaults = {
  setUp(day) {
    // Requests run concurrently with actions, so they draw from a generator of their own.
    const faultRandom = day.createRandom("faults");
    const faultRate = day.random() * 0.9;
    day.hasSignal = day.choose([true, true, false]);
    day.device.switches.override = () => {
      if (!day.hasSignal) return { isOffline: true };
      return (
        faultRandom() < faultRate &&
        FAULTS[Math.floor(faultRandom() * FAULTS.length)]
      );
    };
  },
  actions: [
    [3, sendOutbox],
    [2, toggleSignal],
    [2, crashWhileSending],
    [1, refetchOrders],
    [1, expireSession],
  ],
};
