/**
 * What a simulated day covers. Each subject keeps a model of what was entered, in the simplest
 * possible way and with no code from the outbox, in `day.expected` and each `order.expected`.
 *
 * - `setUp(day)` creates its records and its part of the model.
 * - `actions` holds `[weight, action(day, order)]`; a day draws them by weight.
 * - `finishDay(day)` ends what is still under way, before the outbox is sent without faults.
 * - `verify(day)` compares the server with the model. Each order then has its detail as `stored`.
 *
 * Whatever is left in the outbox must belong to a record in `day.expected.refusableIds`.
 */
import { assets } from "./assets";
import { checklists } from "./checklists";
import { comments } from "./comments";
import { deviceFaults } from "./deviceFaults";
import { fieldJobs } from "./fieldJobs";
import { officeActs } from "./officeActs";
import { otherHours } from "./otherHours";
import { problemReports } from "./problemReports";
import { statuses } from "./statuses";
import { workRecords } from "./workRecords";

export const SUBJECTS = [
  workRecords,
  statuses,
  checklists,
  comments,
  otherHours,
  problemReports,
  assets,
  fieldJobs,
  officeActs,
  deviceFaults,
];
