import { createMemberState } from "@townkeep/mobile/src/store/memberState";
import { createTimer } from "@townkeep/mobile/src/store/timer";

import { createMemoryStorage } from "../support/memoryStorage";

const WORK_ORDER = { id: "order", number: 1, title: "Patch pothole" };

async function openTab(storage) {
  const memberState = createMemberState(storage.methods);
  await memberState.load("member");
  return createTimer({
    memberState,
    clock: { now: () => new Date().toISOString() },
  });
}

test("a second timer cannot replace timed work that is not saved", async () => {
  const timer = await openTab(createMemoryStorage());
  await timer.start(WORK_ORDER);
  await timer.stop();

  await expect(timer.start(WORK_ORDER)).rejects.toThrow("not saved yet");
});

test("a timer that one tab stopped cannot be stopped again in another", async () => {
  const storage = createMemoryStorage();
  const firstTab = await openTab(storage);
  await firstTab.start(WORK_ORDER);
  await (await openTab(storage)).stop();

  await expect(firstTab.stop()).rejects.toThrow("already stopped");
});
