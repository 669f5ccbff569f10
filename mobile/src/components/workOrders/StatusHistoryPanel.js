import { memo } from "react";

import { STATUS_APPEARANCE } from "../../constants/appearance";
import { useFormat } from "../../hooks/useFormat";
import { getStatusChangeTitle } from "../../utils/workOrders/statusHistory";
import { joinFacts } from "../../utils/text";
import SyncTag from "../outbox/SyncTag";
import Panel from "../ui/Panel";
import Tag from "../ui/Tag";
import Timeline from "../ui/Timeline";

function describeAppliedChange({ to, syncState }) {
  return {
    ...STATUS_APPEARANCE[to],
    tag: <SyncTag syncState={syncState} />,
  };
}

function describeIneffectiveChange(change) {
  return {
    icon: STATUS_APPEARANCE[change.to].icon,
    tone: "grey",
    tag: change.superseded && (
      <Tag label="A newer change stands" tone="amber" />
    ),
  };
}

export default memo(function StatusHistoryPanel({ createdAt, statusChanges }) {
  const { formatDateTime } = useFormat();
  const creation = {
    key: "created",
    icon: "add",
    tone: "blue",
    title: "Created",
    subtitle: formatDateTime(createdAt),
  };
  const changes = statusChanges.map((change) => ({
    key: change.id,
    title: getStatusChangeTitle(change),
    ...(change.unchanged
      ? describeIneffectiveChange(change)
      : describeAppliedChange(change)),
    subtitle: joinFacts(formatDateTime(change.at), change.byName),
    note: change.note,
  }));
  return (
    <Panel title="Status history">
      <Timeline events={[creation, ...changes]} />
    </Panel>
  );
});
