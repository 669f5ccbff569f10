import { useFormat } from "../../hooks/useFormat";
import { useSession } from "../../hooks/useSession";
import { useRuntime } from "../../services/RuntimeContext";
import { joinFacts } from "../../utils/text";
import { buildTarget } from "../../utils/workRecords";
import SyncTag from "../outbox/SyncTag";
import CheckboxRow from "../ui/CheckboxRow";
import Panel from "../ui/Panel";
import Stack from "../ui/Stack";
import Tag from "../ui/Tag";

export default function ChecklistPanel({ workOrder }) {
  const { outbox, clock, feedback } = useRuntime();
  const { member } = useSession();
  const { formatRecentTime } = useFormat();
  const { checklist } = workOrder;
  const doneCount = checklist.filter((item) => item.done).length;

  // Not useAction, which would drop a quick tick on the next item.
  function handleChange(item, done) {
    const preview = {
      text: item.text,
      doneByName: member.name,
      doneAt: clock.now(),
    };
    outbox
      .updateRecord(buildTarget(workOrder, "checklistItem", item.id, preview), {
        changes: { done },
      })
      .catch((error) =>
        feedback.showToast(error.message, { isPersistent: true }),
      );
  }

  return (
    <Panel
      title="Checklist"
      action={
        <Tag
          label={`${doneCount} of ${checklist.length} done`}
          tone={doneCount === checklist.length ? "green" : "grey"}
        />
      }
    >
      <Stack gap="xs">
        {checklist.map((item) => (
          <CheckboxRow
            key={item.id}
            title={item.text}
            subtitle={
              item.done &&
              joinFacts(item.doneByName, formatRecentTime(item.doneAt))
            }
            trailing={<SyncTag syncState={item.syncState} />}
            isChecked={item.done}
            disabled={workOrder.status === "cancelled"}
            onChange={(done) => handleChange(item, done)}
          />
        ))}
      </Stack>
    </Panel>
  );
}
