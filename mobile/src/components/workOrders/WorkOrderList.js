import { CATEGORY_LABELS } from "@townkeep/domain/enums.js";

import { useOpenRecord } from "../../hooks/useOpenRecord";
import { getAssigneeNames, getWorkOrderName } from "../../utils/text";
import RecordList from "../layout/RecordList";
import SyncTag from "../outbox/SyncTag";
import WorkOrderCard from "./WorkOrderCard";
import { DueDateLabel, PriorityTag, StatusTag } from "./WorkOrderTags";

const COLUMNS = [
  { title: "No.", width: 60, render: ({ number }) => `#${number}` },
  {
    title: "Work order",
    flex: 2.4,
    isPrimary: true,
    render: ({ title }) => title,
  },
  {
    title: "Category",
    width: 100,
    isOptional: true,
    render: ({ category }) => CATEGORY_LABELS[category],
  },
  { title: "Assignees", isOptional: true, render: getAssigneeNames },
  {
    title: "Due",
    width: 142,
    render: (workOrder) => <DueDateLabel workOrder={workOrder} />,
  },
  {
    title: "Priority",
    width: 64,
    render: ({ priority }) => <PriorityTag priority={priority} />,
  },
  {
    title: "Status",
    width: 112,
    render: ({ status, syncState }) =>
      syncState ? (
        <SyncTag syncState={syncState} />
      ) : (
        <StatusTag status={status} />
      ),
  },
];

/** A RecordList of work orders. */
export default function WorkOrderList(listProps) {
  return (
    <RecordList
      {...listProps}
      columns={COLUMNS}
      CardComponent={WorkOrderCard}
      getItemLabel={getWorkOrderName}
      onOpen={useOpenRecord("WorkOrderDetail")}
    />
  );
}
