import { memo } from "react";
import { getLabel, WORK_ORDER_STATUS_LABELS } from "@townkeep/domain/enums.js";
import { findStatusAction } from "@townkeep/domain/lifecycle.js";

import { STATUS_APPEARANCE } from "../../constants/appearance";
import { useFormat } from "../../hooks/useFormat";
import { joinFacts } from "../../utils/text";
import SyncTag from "../outbox/SyncTag";
import Panel from "../ui/Panel";
import Tag from "../ui/Tag";
import Timeline from "../ui/Timeline";

const TITLE_BY_FORMER_STATUS = {
  open: "Started",
  on_hold: "Resumed",
  completed: "Reopened",
};

function describeAppliedChange({ from, to, syncState }) {
  return {
    ...STATUS_APPEARANCE[to],
    title:
      to === "in_progress"
        ? TITLE_BY_FORMER_STATUS[from]
        : getLabel(WORK_ORDER_STATUS_LABELS, to),
    tag: <SyncTag syncState={syncState} />,
  };
}

function describeIneffectiveChange(change) {
  const { label } = findStatusAction(change);
  return {
    icon: STATUS_APPEARANCE[change.to].icon,
    tone: "grey",
    title: change.superseded
      ? `${label} not applied`
      : `${label} changed nothing`,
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
