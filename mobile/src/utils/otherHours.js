/** Queues other hours in the outbox. */
import { listFormDates } from "@townkeep/domain/schemas/timesheets.js";
import pick from "lodash/pick";

import { getChangedFields } from "./edits/getChangedFields";

export const OTHER_HOURS_FIELD_NAMES = [
  "code",
  "date",
  "hours",
  "overtime",
  "note",
];

function buildTarget(record) {
  return {
    recordType: "otherHours",
    recordId: record.id,
    workOrderId: null,
    preview: { summary: pick(record, ["memberName", "code", "date", "hours"]) },
  };
}

/** One record for each of `members` on each day. `values` are those of otherHoursFormSchema. */
export function queueOtherHours({ outbox, services }, members, values) {
  const dates = listFormDates(values);
  return outbox.createRecords(
    members.flatMap((member) =>
      dates.map((date) => {
        const payload = {
          ...pick(values, OTHER_HOURS_FIELD_NAMES),
          date,
          memberId: member.id,
        };
        return {
          ...buildTarget({
            ...payload,
            id: services.createId(),
            memberName: member.name,
          }),
          payload,
        };
      }),
    ),
  );
}

export function queueOtherHoursEdit({ outbox }, record, values) {
  const changes = getChangedFields(
    record,
    pick(values, OTHER_HOURS_FIELD_NAMES),
  );
  return outbox.updateRecord(buildTarget({ ...record, ...changes }), {
    changes,
  });
}

export function queueOtherHoursDeletion({ outbox }, record) {
  return outbox.deleteRecord(buildTarget(record));
}
