/** An outbox as format version 1 stores it. Released, so this shape must never be edited. */
import { randomUUID } from "node:crypto";

const SPAN = {
  start: "2026-01-12T13:00:00.000Z",
  end: "2026-01-12T15:00:00.000Z",
};

/** `[key, json]` for one item of each record type and action. */
export function buildFormat1Entries({
  ownerId,
  workOrderId,
  equipmentId,
  checklistItemId,
  deletedEntryId,
  photoKey,
}) {
  const savedAt = new Date().toISOString();
  const entryId = randomUUID();
  const materials = [{ desc: "Cold patch", qty: 2, unitCost: 18.5 }];
  const requests = [
    [
      "logEntry",
      entryId,
      "create",
      {
        workOrderId,
        memberId: ownerId,
        ...SPAN,
        overtime: false,
        notes: "",
        materials,
        savedAt,
      },
    ],
    ["logEntry", entryId, "attachPhoto", { photoKey }],
    ["logEntry", entryId, "patch", { notes: "Corrected", updatedAt: savedAt }],
    ["logEntry", deletedEntryId, "delete", { deletedAt: savedAt }],
    [
      "equipmentUse",
      randomUUID(),
      "create",
      { workOrderId, equipmentId, ...SPAN, savedAt },
    ],
    [
      "checklistItem",
      checklistItemId,
      "patch",
      { done: true, updatedAt: savedAt },
    ],
    [
      "statusChange",
      randomUUID(),
      "create",
      { workOrderId, from: "in_progress", to: "completed", at: savedAt },
    ],
    [
      "issue",
      randomUUID(),
      "create",
      {
        category: "road",
        text: "Sinkhole",
        address: "4 Elm Avenue",
        submittedAt: savedAt,
      },
    ],
  ];

  return requests.map(([recordType, recordId, action, payload], index) => {
    const item = {
      formatVersion: 1,
      id: randomUUID(),
      ownerId,
      serverUrl: "https://town.example",
      sequence: index + 1,
      workOrderId: recordType === "issue" ? null : workOrderId,
      recordType,
      recordId,
      action,
      payload,
      preview: {},
      savedAt,
      wasSent: false,
      state: "pending",
      lastError: null,
    };
    return [`townkeep:outbox:${ownerId}:${item.id}`, JSON.stringify(item)];
  });
}
