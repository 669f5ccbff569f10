import {
  canFilterStoredOrders,
  filterStoredOrders,
} from "@townkeep/mobile/src/utils/workOrders/filterStoredOrders";
import { FILTER_FIELDS } from "@townkeep/mobile/src/utils/workOrders/workOrderFilters";
import omitBy from "lodash/omitBy";

const CALENDAR = { today: "2026-01-15", timeZone: "America/New_York" };
const WORK_ORDERS = [
  {
    number: 1,
    status: "open",
    category: "road",
    dueDate: "2026-01-14",
    createdAt: "2026-01-13T04:00:00.000Z",
  },
  {
    number: 2,
    status: "on_hold",
    category: "lighting",
    dueDate: null,
    createdAt: "2026-01-13T05:00:00.000Z",
  },
  {
    number: 3,
    status: "completed",
    category: "road",
    dueDate: null,
    createdAt: "2026-01-14T12:00:00.000Z",
  },
];

test.each([
  [{ status: "open,on_hold" }, [1, 2]],
  [{ status: "completed", category: "road" }, [3]],
  [{ overdue: "true" }, [1]],
  [{ undated: "true" }, [2]],
  [{ from: "2026-01-13", to: "2026-01-13" }, [2]],
])("%j selects the orders %j", (filters, expectedNumbers) => {
  expect(
    filterStoredOrders(WORK_ORDERS, filters, CALENDAR).map(
      ({ number }) => number,
    ),
  ).toEqual(expectedNumbers);
});

test("every filter that a field worker is offered works on stored orders", () => {
  const offeredFilters = omitBy(
    FILTER_FIELDS,
    ({ isOfficeOnly, isLinkOnly }) => isOfficeOnly || isLinkOnly,
  );

  expect(canFilterStoredOrders(offeredFilters)).toBe(true);
});
