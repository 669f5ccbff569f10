import { getDropValues } from "@townkeep/mobile/src/utils/board";

test.each([
  ["out of a row replaces only that person", "ana", "eve", ["carl", "eve"]],
  ["out of the tray hands over the whole order", undefined, "eve", ["eve"]],
  [
    "out of the tray onto an assignee keeps the crew",
    undefined,
    "ana",
    ["ana", "carl"],
  ],
  ["into the Unassigned row removes everyone", "ana", null, []],
])("a drop %s", (description, fromMemberId, memberId, assigneeIds) => {
  const date = "2027-01-11";
  expect(
    getDropValues({ assigneeIds: ["ana", "carl"] }, fromMemberId, {
      memberId,
      date,
    }),
  ).toEqual({ dueDate: date, assigneeIds });
});
