/** The parts that the documents about work orders share. */
import { getLabel, WORK_ORDER_STATUS_LABELS } from "@townkeep/domain/enums.js";
import { formatOrderLocation } from "@townkeep/domain/format.js";
import { formatPosition, hasPosition } from "@townkeep/domain/geo.js";

import { listHoldReasons } from "../utils/statusHistory";
import { joinFacts } from "../utils/text";
import { markup } from "./markup";
import { renderParagraph } from "./parts";

export function getOrderLocation(workOrder) {
  return (
    formatOrderLocation(workOrder) ||
    (hasPosition(workOrder) && formatPosition(workOrder))
  );
}

export function describeOrderStatus({ status, failedCount }) {
  return joinFacts(
    getLabel(WORK_ORDER_STATUS_LABELS, status),
    failedCount > 0 && `${failedCount} failed`,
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
