import { useFormat } from "../../hooks/useFormat";
import { usePickList } from "../../hooks/usePickList";
import { describeAuditEntry } from "../../utils/describeAuditEntry";
import { joinFacts } from "../../utils/text";
import Panel from "../ui/Panel";
import Timeline from "../ui/Timeline";

/** The order's edits, corrections and deletions, for the office. */
export default function AuditPanel({ workOrder }) {
  const format = useFormat();
  const members = usePickList("members").items;
  const equipment = usePickList("equipment").items;
  const namedRecords = [
    ...members,
    ...equipment,
    workOrder.asset,
    { id: workOrder.id, name: `#${workOrder.number}` },
  ];
  const namesById = new Map([
    ...namedRecords.filter(Boolean).map(({ id, name }) => [id, name]),
    ...workOrder.checklist.map(({ id, text }) => [id, text]),
  ]);

  const events = workOrder.audit.map((entry) => ({
    key: entry.seq,
    ...(entry.action === "delete"
      ? { icon: "trash", tone: "red" }
      : { icon: "pencil", tone: "grey" }),
    ...describeAuditEntry(entry, format, namesById),
    subtitle: joinFacts(format.formatDateTime(entry.at), entry.byName),
  }));
  return (
    <Panel title="Edit history">
      <Timeline events={events} />
    </Panel>
  );
}
