import { getTodaysCrew } from "@townkeep/mobile/src/utils/workLog/crewMemory";

const STORED_CREW = {
  date: "2026-01-12",
  memberIds: ["ana", "carl"],
  lastStopEnd: "2026-01-12T23:30:00.000Z",
};

const getMemberIdsAt = (now) =>
  getTodaysCrew(STORED_CREW, "2026-01-13", now).memberIds;

test("a night shift keeps its crew past midnight", () => {
  expect(getMemberIdsAt("2026-01-13T00:30:00.000Z")).toEqual(["ana", "carl"]);
});

test("the next day's shift starts without a crew", () => {
  expect(getMemberIdsAt("2026-01-13T08:00:00.000Z")).toEqual([]);
});
