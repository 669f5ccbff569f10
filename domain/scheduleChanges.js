/** What a change of a schedule's dates does to the work orders that it has already made. */
import memoize from "lodash/memoize.js";
import sortBy from "lodash/sortBy.js";

import { isUnfinished } from "./lifecycle.js";
import {
  findDueDateInSamePeriod,
  listDueDatesAfter,
  listUpcomingDueDates,
} from "./recurrence.js";

/** The due date under `recurrence` that takes the place of `period`, or null. */
function findReplacementDate(recurrence, period, today) {
  const dueDate = findDueDateInSamePeriod(recurrence, period);
  const isPostponedStart =
    !dueDate && period >= today && period < recurrence.firstDueDate;
  return isPostponedStart ? listDueDatesAfter(recurrence, null, 1)[0] : dueDate;
}

/**
 * `before` and `after` are the schedule, and `orders` are `{ id, assetId, period, dueDate, status }`.
 * Returns:
 * - `carriedOrders`, which count for `newPeriod`, and take it as their due date if `isMoved`;
 * - `surplusOrders`, made ahead for a period that has another order or is no longer due;
 * - `unmovedOrders`, made ahead for a period whose new date has passed;
 * - `isDueToday`, when that is true of a period without orders, which must not be skipped.
 */
export function planDateChange({ before, after, orders, today }) {
  const getNewPeriod = memoize((period) =>
    findReplacementDate(after, period, today),
  );
  const isInSamePeriod = memoize((period) =>
    Boolean(findDueDateInSamePeriod(after, period)),
  );
  const candidates = orders.map((order) => ({
    ...order,
    // Finished work cannot stand in for a later period.
    newPeriod:
      isUnfinished(order) || isInSamePeriod(order.period)
        ? getNewPeriod(order.period)
        : null,
  }));
  const getShiftMs = ({ period, newPeriod }) =>
    Math.abs(Date.parse(newPeriod ?? period) - Date.parse(period));

  const plan = { carriedOrders: [], surplusOrders: [], unmovedOrders: [] };
  const filledSlots = new Set();
  for (const order of sortBy(candidates, getShiftMs)) {
    const { assetId, period, newPeriod, dueDate } = order;
    const slot = `${assetId}/${newPeriod}`;
    const isMadeAhead = isUnfinished(order) && period >= today;
    if (!newPeriod || filledSlots.has(slot)) {
      if (isMadeAhead) plan.surplusOrders.push(order);
    } else if (newPeriod >= today) {
      // A due date that someone has set by hand stays.
      const isMoved =
        isUnfinished(order) && dueDate === period && dueDate !== newPeriod;
      plan.carriedOrders.push({ ...order, isMoved });
    } else if (isMadeAhead) {
      plan.unmovedOrders.push(order);
    }
    filledSlots.add(slot);
  }

  const formerNextDate = listUpcomingDueDates(before).find(
    (date) => date >= today,
  );
  const nextDate = formerNextDate && getNewPeriod(formerNextDate);
  const isDueToday =
    Boolean(nextDate) &&
    nextDate < today &&
    !candidates.some(({ newPeriod }) => newPeriod === nextDate);
  return { ...plan, isDueToday };
}
