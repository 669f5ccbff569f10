import { presentTimesheet } from "../presenters/timesheets.js";

export const RUN_TIMESHEET_TASK = import.meta.url;

/** Returns JSON text. One read transaction gives every statement the same snapshot. */
export default function runTimesheet(db, input) {
  return JSON.stringify(db.transaction(presentTimesheet)(db, input));
}
