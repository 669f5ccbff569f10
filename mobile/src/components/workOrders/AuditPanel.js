import { Fragment, lazy, Suspense } from "react";

import { useFormat } from "../../hooks/useFormat";
import { usePickList } from "../../hooks/usePickList";
import {
  describeAuditEntry,
  getAuditNames,
} from "../../utils/edits/describeAuditEntry";
import { joinFacts } from "../../utils/text";
import Panel from "../ui/Panel";
import Timeline from "../ui/Timeline";

// Keeps the diff library out of the first screen's script.
const TextChange = lazy(() => import("./TextChange"));

// Values up to this length are easier to compare whole than word by word.
const MAX_SHORT_VALUE_LENGTH = 60;

function renderChange({ label, before, after }, index) {
  const isShort =
    Math.max(before.length, after.length) <= MAX_SHORT_VALUE_LENGTH;
  return (
    <Fragment key={label}>
      {index > 0 && "\n"}
      {`${label}: `}
      {isShort ? (
        `${before || "none"} → ${after || "none"}`
      ) : (
        <Suspense fallback="…">
          <TextChange before={before} after={after} />
        </Suspense>
      )}
    </Fragment>
  );
}

function describeOrigin({ imported, scheduleId }) {
  if (imported) return "Created in another system";
  return scheduleId ? "Created by a schedule" : "Work order created";
}

/** The order's creation, edits, corrections and deletions, for the office. */
export default function AuditPanel({ workOrder }) {
  const format = useFormat();
  const members = usePickList("members").items;
  const equipment = usePickList("equipment").items;
  const namesById = getAuditNames(workOrder, [...members, ...equipment]);

  const creation = {
    key: "created",
    icon: "add",
    tone: "grey",
    title: describeOrigin(workOrder),
    subtitle: joinFacts(
      format.formatDateTime(workOrder.createdAt),
      !workOrder.imported && workOrder.createdByName,
    ),
  };

  function toEvent(entry) {
    const { title, note, changes } = describeAuditEntry(
      entry,
      format,
      namesById,
    );
    return {
      key: entry.seq,
      ...(entry.action === "delete"
        ? { icon: "trash", tone: "red" }
        : { icon: "pencil", tone: "grey" }),
      title,
      subtitle: joinFacts(format.formatDateTime(entry.at), entry.byName),
      note: changes?.map(renderChange) ?? note,
    };
  }

  return (
    <Panel title="Edit history">
      <Timeline events={[creation, ...workOrder.audit.map(toEvent)]} />
    </Panel>
  );
}
