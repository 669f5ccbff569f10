import { memo } from "react";
import { WORK_ORDER_STATUS_LABELS } from "@townkeep/domain/enums.js";

import { STATUS_APPEARANCE } from "../../constants/appearance";
import { useFormat } from "../../hooks/useFormat";
import { joinFacts } from "../../utils/text";
import SyncTag from "../outbox/SyncTag";
import Panel from "../ui/Panel";
import Timeline from "../ui/Timeline";

const TITLE_BY_FORMER_STATUS = {
  open: "Started",
  on_hold: "Resumed",
  completed: "Reopened",
};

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
    ...STATUS_APPEARANCE[change.to],
    title:
      change.to === "in_progress"
        ? TITLE_BY_FORMER_STATUS[change.from]
        : WORK_ORDER_STATUS_LABELS[change.to],
    subtitle: joinFacts(formatDateTime(change.at), change.byName),
    note: change.note,
    tag: <SyncTag syncState={change.syncState} />,
  }));
  return (
    <Panel title="Status history">
      <Timeline events={[creation, ...changes]} />
    </Panel>
  );
});
