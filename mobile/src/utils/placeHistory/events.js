/**
 * Turns the answer of GET /place-history into one timeline, for the screen and the document. An
 * event is `{ key, at, title, icon, tone, byName, details, record }`, where `details` are lines of
 * text and `record` is `{ id, label, screenName }`.
 */
import { CONDITION_LABELS } from "@townkeep/domain/assetClasses.js";
import { getLabel } from "@townkeep/domain/enums.js";
import sortBy from "lodash/sortBy";
import unionBy from "lodash/unionBy";

import { describeLocation } from "./describeLocation";
import { listIssueEvents } from "./issueEvents";
import { listOrderEvents } from "./orderEvents";

function toRatingEvent(rating, search) {
  return {
    key: rating.id,
    icon: "speedometer",
    tone: "violet",
    at: rating.at,
    title: `Condition rated: ${getLabel(CONDITION_LABELS, rating.condition)}`,
    byName: rating.createdByName,
    details: [describeLocation(rating, search)],
    record: { id: rating.assetId, label: "Asset", screenName: "AssetDetail" },
  };
}

/** Also the reports from outside the dates that led to a listed order. Oldest first. */
export function listPlaceIssues({ issues, workOrders }) {
  const linkedIssues = workOrders.flatMap((workOrder) => workOrder.issues);
  return sortBy(unionBy(issues, linkedIssues, "id"), "submittedAt");
}

/** Oldest first. `format` is from useFormat. */
export function listPlaceEvents(history, search, format) {
  // A failure and its report have the same time, and the sort is stable.
  const events = [
    ...history.workOrders.flatMap((workOrder) =>
      listOrderEvents(workOrder, search, format),
    ),
    ...listPlaceIssues(history).flatMap((issue) =>
      listIssueEvents(issue, history.residentComments, search),
    ),
    ...history.conditionRatings.map((rating) => toRatingEvent(rating, search)),
  ];
  return sortBy(events, "at").map((event) => ({
    ...event,
    details: event.details.filter(Boolean),
  }));
}
