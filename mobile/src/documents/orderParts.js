/** The parts that the documents about work orders share. */
import { formatOrderLocation } from "@townkeep/domain/format.js";
import { formatPosition, hasPosition } from "@townkeep/domain/geo.js";

import { listHoldReasons } from "../utils/workOrders/statusHistory";
import { markup } from "./markup";
import { renderParagraph } from "./parts";

export function getOrderLocation(workOrder) {
  return (
    formatOrderLocation(workOrder) ||
    (hasPosition(workOrder) && formatPosition(workOrder))
  );
}

export function renderHoldReasons(workOrder) {
  return listHoldReasons(workOrder).map(({ note }) =>
    renderParagraph(`On hold: ${note}`, "alert"),
  );
}

/** A table cell's bold first line, and a line for each of `details` that is present. */
export function renderTitledText(title, ...details) {
  return markup`<strong>${title}</strong>${details.map((detail) => renderParagraph(detail))}`;
}
