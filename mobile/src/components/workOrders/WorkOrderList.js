import { StyleSheet, View } from "react-native";
import { formatOrderLocation } from "@townkeep/domain/format.js";

import { space } from "../../constants/spacing";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { usePickList } from "../../hooks/usePickList";
import {
  getAssigneeNames,
  getWorkKindLabel,
  getWorkOrderName,
  getOrderNumberLabel,
} from "../../utils/text";
import RecordList from "../layout/RecordList";
import SyncTag from "../outbox/SyncTag";
import Typography from "../ui/Typography";
import WorkOrderCard from "./WorkOrderCard";
import {
  DueDateLabel,
  NoPinTag,
  OutcomeTag,
  PriorityTag,
} from "./WorkOrderTags";

function TitleCell({ workOrder }) {
  const place = formatOrderLocation(workOrder);
  return (
    <>
      <View style={styles.title}>
        <Typography variant="strong" numberOfLines={1}>
          {workOrder.title}
        </Typography>
        {place ? (
          <Typography variant="caption" numberOfLines={1}>
            {place}
          </Typography>
        ) : null}
      </View>
      <NoPinTag workOrder={workOrder} />
    </>
  );
}

const COLUMNS = [
  {
    title: "No.",
    sortName: "newest",
    width: 60,
    render: getOrderNumberLabel,
  },
  {
    title: "Work order",
    flex: 2.4,
    render: (workOrder) => <TitleCell workOrder={workOrder} />,
  },
  {
    title: "Category",
    width: 100,
    isOptional: true,
    render: getWorkKindLabel,
  },
  { title: "Assignees", isOptional: true, render: getAssigneeNames },
  {
    title: "Due",
    sortName: "dueDate",
    width: 142,
    render: (workOrder) => <DueDateLabel workOrder={workOrder} />,
  },
  {
    title: "Priority",
    sortName: "priority",
    width: 76,
    render: ({ priority }) => <PriorityTag priority={priority} />,
  },
  {
    title: "Status",
    width: 112,
    render: (workOrder) =>
      workOrder.syncState ? (
        <SyncTag syncState={workOrder.syncState} />
      ) : (
        <OutcomeTag workOrder={workOrder} />
      ),
  },
];

const COLUMNS_WITH_TYPES = COLUMNS.map((column) =>
  column.title === "Category"
    ? { ...column, title: "Type", width: 136 }
    : column,
);

/** A RecordList of work orders. */
export default function WorkOrderList(listProps) {
  const hasTypes = usePickList("workTypes").items.length > 0;
  return (
    <RecordList
      {...listProps}
      columns={hasTypes ? COLUMNS_WITH_TYPES : COLUMNS}
      CardComponent={WorkOrderCard}
      getItemLabel={getWorkOrderName}
      onOpen={useOpenRecord("WorkOrderDetail")}
    />
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1, paddingVertical: space.xs },
});
