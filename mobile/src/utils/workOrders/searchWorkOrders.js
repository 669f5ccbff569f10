import { formatOrderLocation } from "@townkeep/domain/format.js";
import {
  containsSearchText,
  parseOrderNumber,
} from "@townkeep/domain/searchText.js";
import sortBy from "lodash/sortBy";

import { getWorkOrderName, joinFacts } from "../text";

/** Searches orders that are on the device. As on the server, an exact number comes first. */
export function searchWorkOrders(workOrders, searchText) {
  const number = parseOrderNumber(searchText);
  const matches = workOrders.filter((workOrder) =>
    containsSearchText(
      joinFacts(
        getWorkOrderName(workOrder),
        formatOrderLocation(workOrder),
        workOrder.workTypeName,
      ),
      searchText,
    ),
  );
  return number
    ? sortBy(matches, (workOrder) => workOrder.number !== number)
    : matches;
}
