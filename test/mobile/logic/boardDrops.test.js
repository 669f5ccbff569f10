import {
  buildBoardRows,
  getDropValues,
} from "@townkeep/mobile/src/utils/planning/board";

test.each([
  ["out of a row replaces only that person", ["ana"], ["eve"], ["carl", "eve"]],
  ["out of the tray hands over the whole order", undefined, ["eve"], ["eve"]],
  [
    "out of the tray onto an assignee keeps the crew",
    undefined,
    ["ana"],
    ["ana", "carl"],
  ],
  ["into the Unassigned row removes everyone", ["ana"], [], []],
  [
    "between crews replaces the whole crew",
    ["ana", "carl"],
    ["eve", "finn"],
    ["eve", "finn"],
  ],
  [
    "within a crew's row adds nobody",
    ["ana", "carl", "eve"],
    ["ana", "carl", "eve"],
    ["ana", "carl"],
  ],
])("a drop %s", (description, fromMemberIds, memberIds, assigneeIds) => {
  const date = "2027-01-11";
  expect(
    getDropValues({ assigneeIds: ["ana", "carl"] }, fromMemberIds, {
      memberIds,
      date,
    }),
  ).toEqual({ dueDate: date, assigneeIds });
});

const CREWS = [
  { id: "road", name: "Road", activeMemberIds: ["ana", "carl", "eve"] },
  { id: "signs", name: "Signs", activeMemberIds: ["ana", "carl"] },
  { id: "parks", name: "Parks", activeMemberIds: ["finn", "gus"] },
];

test.each([
  [
    "a crew, and not under a smaller one inside it",
    ["ana", "carl", "eve"],
    ["Road"],
  ],
  ["both of two crews", ["ana", "carl", "finn", "gus"], ["Signs", "Parks"]],
  ["a crew that lacks a member", ["finn"], ["Parks"]],
  ["a person who is in no crew", ["ivy"], ["Ivy"]],
  ["Unassigned", [], ["Unassigned"]],
])("an order is listed under %s", (description, assigneeIds, expectedNames) => {
  const rows = buildBoardRows(
    [{ assigneeIds }],
    [
      { id: "ivy", name: "Ivy" },
      { id: "ana", name: "Ana" },
    ],
    CREWS,
  );
  expect(
    rows.filter((row) => row.workOrders.length > 0).map(({ name }) => name),
  ).toEqual(expectedNames);
});
