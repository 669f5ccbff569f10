/** A fiscal year begins in `startMonth` (1 to 12), and is named for the calendar year in which it ends. */
import moment from "moment";

import { DATE_FORMAT } from "./calendar.js";

export function getFiscalYear(date, startMonth) {
  const day = moment.utc(date);
  const endsNextYear = startMonth > 1 && day.month() + 1 >= startMonth;
  return day.year() + Number(endsNextYear);
}

export function getFiscalYearRange(fiscalYear, startMonth) {
  const firstDay = moment.utc({
    year: startMonth > 1 ? fiscalYear - 1 : fiscalYear,
    month: startMonth - 1,
  });
  return {
    from: firstDay.format(DATE_FORMAT),
    to: firstDay.add(1, "year").subtract(1, "day").format(DATE_FORMAT),
  };
}

/** The fiscal year whose cost so far the range covers, or null when it begins on another day or ends later. */
export function findBudgetYear({ from, to }, startMonth) {
  const fiscalYear = getFiscalYear(to, startMonth);
  return getFiscalYearRange(fiscalYear, startMonth).from === from
    ? fiscalYear
    : null;
}
