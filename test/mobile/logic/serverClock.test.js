import { DAY_MS, HOUR_MS, MINUTE_MS } from "@townkeep/domain/timeSpans.js";
import { createServerClock } from "@townkeep/mobile/src/store/serverClock";

import { createMemoryStorage } from "../support/memoryStorage";

const START_TIME = "2026-01-12T08:00:00.000Z";
const HOUR_LATER = "2026-01-12T09:00:00.000Z";

let storage;
let clock;

/** Leaves `performance.now()` as it is, as a sleeping device also does. */
function shiftDeviceClock(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

async function restartClock() {
  clock = createServerClock(storage);
  await clock.restore();
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(START_TIME) });
  storage = createMemoryStorage().methods;
  clock = createServerClock(storage);
  clock.synchronize(START_TIME, Date.now());
});
afterEach(() => jest.useRealTimers());

describe("after the device's clock is set forward with no signal", () => {
  beforeEach(() => {
    shiftDeviceClock(DAY_MS);
    clock.now();
    jest.advanceTimersByTime(HOUR_MS);
  });

  test("its correction is followed", () => {
    shiftDeviceClock(-DAY_MS);
    expect(clock.now()).toBe(HOUR_LATER);
  });

  test("a correction that is a minute slow is followed", () => {
    shiftDeviceClock(-DAY_MS - MINUTE_MS);
    expect(clock.now()).toBe("2026-01-12T08:59:00.000Z");
  });

  test("its correction is followed after a restart", async () => {
    shiftDeviceClock(-DAY_MS);
    await restartClock();
    expect(clock.now()).toBe(HOUR_LATER);
  });
});

describe("after the device's clock is set back with no signal", () => {
  beforeEach(() => {
    shiftDeviceClock(-DAY_MS);
    clock.now();
  });

  test("the time keeps running", () => {
    jest.advanceTimersByTime(HOUR_MS);
    expect(clock.now()).toBe(HOUR_LATER);
  });

  test("an hour of sleep counts", () => {
    shiftDeviceClock(HOUR_MS);
    expect(clock.now()).toBe(HOUR_LATER);
  });

  test("correcting the device's clock adds nothing", () => {
    shiftDeviceClock(DAY_MS);
    expect(clock.now()).toBe(START_TIME);
  });

  test("a restart resumes from the stored time", async () => {
    await restartClock();
    expect(clock.now()).toBe(START_TIME);
  });

  test("an earlier server time is still followed", () => {
    const serverTime = new Date().toISOString();
    clock.synchronize(serverTime, Date.now());
    expect(clock.now()).toBe(serverTime);
  });
});
