import { useState } from "react";

import { useServices } from "../services/RuntimeContext";
import { useRecordForm } from "./forms/useRecordForm";

/** Edits `line`, or adds one when it is undefined. `writes` is from useDraftWrites. */
export function useInvoiceLineForm(
  { line, writes, wasRemoved, onClose },
  formOptions,
) {
  const [replacementId] = useState(useServices().createId);
  return useRecordForm({
    ...formOptions,
    record: line,
    create: writes.createLine,
    patch: (id, changes) =>
      wasRemoved
        ? writes.createLine({ ...line, ...changes, id: replacementId })
        : writes.patchLine(id, changes),
    onSaved: onClose,
  });
}
