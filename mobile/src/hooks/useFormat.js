import { useMemo } from "react";
import { getLocalDate } from "@townkeep/domain/calendar.js";
import {
  formatAge,
  formatDate,
  formatDateTime,
  formatMoney,
  formatSpan,
  formatTime,
  formatUnitPrice,
} from "@townkeep/domain/format.js";
import { useStore } from "zustand";

import { useRuntime } from "../services/RuntimeContext";

/** The domain's formats, bound to the organization's currency and time zone. */
export function useFormat() {
  const { clock, session } = useRuntime();
  const currency = useStore(
    session.store,
    (state) => state.organization?.currency,
  );
  const timeZone = useStore(
    session.store,
    (state) => state.organization?.timeZone,
  );

  return useMemo(
    () => ({
      formatMoney: (amount) => formatMoney(amount, currency),
      formatUnitPrice: (unitPrice) => formatUnitPrice(unitPrice, currency),
      formatRate: (hourlyRate) => `${formatUnitPrice(hourlyRate, currency)}/h`,
      formatDate: (timestamp) => formatDate(timestamp, timeZone),
      formatTime: (timestamp) => formatTime(timestamp, timeZone),
      formatDateTime: (timestamp) => formatDateTime(timestamp, timeZone),
      formatSpan: (span) => formatSpan(span, timeZone),
      /** The time alone for today, and with its date otherwise. */
      formatRecentTime: (timestamp) =>
        getLocalDate(timestamp, timeZone) ===
        getLocalDate(clock.now(), timeZone)
          ? formatTime(timestamp, timeZone)
          : formatDateTime(timestamp, timeZone),
      formatAge: (timestamp) => formatAge(timestamp, clock.now()),
      getToday: () => getLocalDate(clock.now(), timeZone),
    }),
    [clock, currency, timeZone],
  );
}
