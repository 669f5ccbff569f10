import { useState } from "react";

import { useWorkOrderOrStub } from "../../hooks/workOrders/useWorkOrderOrStub";
import LoadingScreen from "../layout/LoadingScreen";
import ScrollScreen from "../layout/ScrollScreen";
import EmptyCard from "../ui/EmptyCard";

/**
 * Calls `children(workOrder, record)` with the record of `listName` as it was when first found.
 * A rejected record is given as it was entered, so that the form can correct it.
 */
export default function WorkRecordLoader({
  workOrderId,
  id,
  listName,
  title,
  children,
}) {
  const { query, workOrder } = useWorkOrderOrStub(workOrderId);
  const [record, setRecord] = useState(null);
  const currentRecord = [
    ...(workOrder?.rejectedRecords?.[listName] ?? []),
    ...(workOrder?.[listName] ?? []),
  ].find((candidate) => candidate.id === id);
  if (currentRecord && !record) setRecord(currentRecord);

  if (!workOrder) return <LoadingScreen title={title} query={query} />;
  if (record) return children(workOrder, record);
  return (
    <ScrollScreen title={title}>
      <EmptyCard
        icon="trash-outline"
        title="No longer on this work order"
        message="It was deleted or moved to another work order."
      />
    </ScrollScreen>
  );
}
