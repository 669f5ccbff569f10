/** Edits of one line of a draft. Each is safe to repeat, and leaves the other lines alone. */
import { ApiError } from "@townkeep/domain/errors.js";
import { mergeLineEdits } from "@townkeep/domain/percentageLines.js";

import {
  replaceLines,
  requireDraft,
  requireInvoice,
  storeLines,
} from "./invoiceDrafts.js";
import { createOnce } from "../shared/createOnce.js";
import { mergePatch } from "../shared/mergePatch.js";

const recordType = "invoiceLine";

function requireLineIndex(draft, lineId) {
  const index = draft.lines.findIndex((line) => line.id === lineId);
  if (index >= 0) return index;
  throw new ApiError("not_found", {
    message: "This line is no longer on the draft.",
  });
}

/** Returns `{ record, created }`, where `record` is the invoice. */
export function createInvoiceLine(
  context,
  actor,
  invoiceId,
  { index, ...input },
) {
  function create(id) {
    const draft = requireDraft(context, actor, invoiceId);
    if (input.workOrderId && !draft.workOrderIds.includes(input.workOrderId)) {
      throw new ApiError("not_found", {
        message:
          "This line's work order is no longer on the draft. Add the work order instead.",
      });
    }
    const lines = draft.lines.toSpliced(index ?? draft.lines.length, 0, {
      ...input,
      id,
    });
    replaceLines(context, actor, draft, lines);
  }

  return createOnce(context, actor, {
    recordType,
    id: input.id,
    create,
    find: () => requireInvoice(context, actor, invoiceId),
  });
}

export function patchInvoiceLine(context, actor, { id, lineId }, patch) {
  const draft = requireDraft(context, actor, id);
  const index = requireLineIndex(draft, lineId);
  const record = draft.lines[index];
  const { changes, superseded } = mergePatch(context, actor, {
    recordType,
    record,
    patch,
  });
  const { updatedAt, ...values } = changes;
  if (updatedAt)
    storeLines(
      context,
      draft,
      draft.lines.with(index, mergeLineEdits(record, values)),
    );
  return { ...requireInvoice(context, actor, id), superseded };
}

export function deleteInvoiceLine(context, actor, { id, lineId }) {
  const draft = requireDraft(context, actor, id);
  const lines = draft.lines.toSpliced(requireLineIndex(draft, lineId), 1);
  replaceLines(context, actor, draft, lines);
  return requireInvoice(context, actor, id);
}
