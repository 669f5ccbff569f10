import { getLocalDate } from "@townkeep/domain/calendar.js";
import {
  filterByDate,
  findRangeAt,
  getPayPeriodAt,
} from "@townkeep/domain/timesheets/payPeriods.js";
import sortBy from "lodash/sortBy";

import { useRuntime } from "../../services/RuntimeContext";
import { overlayRecords } from "../../store/outbox/overlay";
import { getOwnHoursQuery } from "../../store/ownHoursQueries";
import { useApiQuery, useLiveQuery } from "../useApiQuery";
import { usePermission, useSession } from "../useSession";
import { useOutboxItems } from "../workOrders/useWorkOrders";

/** The query of the hours that a field worker's device keeps. The office has none. */
export function useStoredHours() {
  return useLiveQuery({
    ...getOwnHoursQuery(useRuntime().api),
    enabled: usePermission("reportFromField"),
  });
}

/** Whether the stored hours say that the field worker's record `id` is approved for payroll. */
export function useIsApproved(id) {
  const { logEntries = [], otherHours = [] } = useStoredHours().data ?? {};
  return [...logEntries, ...otherHours].some(
    (record) => record.id === id && record.isApproved,
  );
}

/**
 * Returns `{ query, isLoaded, period, records }` for the pay period of `date`. Until it is loaded,
 * `records` holds only unsent work.
 */
export function useOwnHours(date) {
  const { member, organization } = useSession();
  const items = useOutboxItems();
  const storedQuery = useStoredHours();
  const isOutsideStored = Boolean(
    storedQuery.data && !findRangeAt(storedQuery.data.periods, date),
  );
  const otherQuery = useApiQuery(
    "getOwnHours",
    { date },
    { enabled: isOutsideStored },
  );
  const query = isOutsideStored ? otherQuery : storedQuery;
  const { periods = [], logEntries = [], otherHours = [] } = query.data ?? {};

  const overlayList = (records, recordType) =>
    overlayRecords(records, items, {
      recordType,
      isListed: ({ memberId }) => memberId === member.id,
    }).records;
  const entries = overlayList(logEntries, "logEntry").map((entry) =>
    entry.date && !entry.syncState
      ? entry
      : { ...entry, date: getLocalDate(entry.start, organization.timeZone) },
  );
  const period = findRangeAt(periods, date) ?? {
    ...getPayPeriodAt(date, organization, []),
    adjustments: [],
  };
  const records = filterByDate(
    [...entries, ...overlayList(otherHours, "otherHours")],
    period,
  );
  return {
    query,
    isLoaded: Boolean(query.data),
    period,
    records: sortBy(records, ["date", "start"]),
  };
}
