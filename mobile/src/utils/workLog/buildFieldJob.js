import { CATEGORY_LABELS } from "@townkeep/domain/enums.js";
import { MIN_TITLE_LENGTH } from "@townkeep/domain/limits.js";
import { getTargetDate } from "@townkeep/domain/workTypes.js";
import pick from "lodash/pick";

import { buildTarget } from "./workRecords";

function getDefaultTitle(workType, category) {
  if (workType?.name.length >= MIN_TITLE_LENGTH) return workType.name;
  return `${workType?.name ?? CATEGORY_LABELS[category]} job`;
}

/**
 * The outbox record of a job started in the field. `job` has `assignees`, a `workType` or a
 * `category` with an optional `title`, and a `position`, an `address` or both. It may have an `asset`.
 */
export function buildFieldJob({ services, clock, session }, job) {
  const { workType, assignees, position, address, asset } = job;
  const { member, organization } = session.store.getState();
  const id = services.createId();
  const category = workType?.category ?? job.category;
  const title = job.title ?? getDefaultTitle(workType, category);
  const savedAt = clock.now();

  return {
    ...buildTarget({ id, number: null, title }, "workOrder", id, {
      orderFields: {
        assignees: assignees.map((assignee) =>
          pick(assignee, ["id", "name", "label"]),
        ),
        createdByName: member.name,
        asset: asset && pick(asset, ["id", "name", "type", "tag", "condition"]),
        assetName: asset?.name,
        assetTag: asset?.tag,
        workTypeName: workType?.name,
        unit: workType?.unit,
        dueDate: getTargetDate(
          { reportedAt: savedAt, targetDays: workType?.targetDays },
          organization.timeZone,
        ),
      },
    }),
    payload: {
      title,
      category,
      priority: "normal",
      workTypeId: workType?.id,
      assetId: asset?.id,
      ...position,
      address,
      assigneeIds: assignees.map((assignee) => assignee.id),
      checklistItems: (workType?.checklist ?? []).map((text) => ({
        id: services.createId(),
        text,
      })),
      savedAt,
      settingsUpdatedAt: organization.updatedAt,
    },
  };
}
