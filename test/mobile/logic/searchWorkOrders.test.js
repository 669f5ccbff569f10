import { searchWorkOrders } from "@townkeep/mobile/src/utils/workOrders/searchWorkOrders";

const WORK_ORDERS = [
  { number: 120, title: "Inspect", assetName: "Hydrant", assetTag: "H-7" },
  { number: 12, title: "Patch pothole", address: "4 Elm Street" },
];

const findNumbers = (searchText) =>
  searchWorkOrders(WORK_ORDERS, searchText).map(({ number }) => number);

test("an exact number comes first", () => {
  expect(findNumbers("#12")).toEqual([12, 120]);
});

test("an order is found by its asset's tag", () => {
  expect(findNumbers("h-7")).toEqual([120]);
});
