import { createMemberState } from "@townkeep/mobile/src/store/memberState";
import {
  createTimer,
  getFollowingDraft,
} from "@townkeep/mobile/src/store/timer";

import { createMemoryStorage } from "../support/memoryStorage";

const WORK_ORDER = { id: "order", number: 1, title: "Patch pothole" };

async function openTab(storage, confirm) {
  const memberState = createMemberState(storage.methods);
  await memberState.load("member");
  return createTimer({
    memberState,
    confirm,
    clock: { now: () => new Date().toISOString() },
  });
}

async function runTimer(timer) {
  await timer.start(WORK_ORDER);
  return timer.stop();
}

test("a second timer becomes the following draft when the first is kept", async () => {
  const timer = await openTab(createMemoryStorage(), async () => false);
  const { start, end } = await runTimer(timer);
  const draft = await runTimer(timer);

  expect(draft).toMatchObject({ start, end, nextSpans: { length: 1 } });
  expect(getFollowingDraft(draft)).toMatchObject({
    ...draft.nextSpans[0],
    nextSpans: [],
  });
});

test("a second timer replaces unsaved timed work only after a question", async () => {
  const confirm = jest.fn().mockResolvedValue(true);
  const timer = await openTab(createMemoryStorage(), confirm);
  await runTimer(timer);

  expect((await runTimer(timer)).nextSpans).toEqual([]);
  expect(confirm).toHaveBeenCalledTimes(1);
});

test("a timer that one tab stopped cannot be stopped again in another", async () => {
  const storage = createMemoryStorage();
  const firstTab = await openTab(storage);
  await firstTab.start(WORK_ORDER);
  await (await openTab(storage)).stop();

  await expect(firstTab.stop()).rejects.toThrow("already stopped");
});
