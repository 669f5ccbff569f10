import isEmpty from "lodash/isEmpty";

import { useRecordThread } from "../../hooks/useRecordThread";
import { useWorkOrderOrStub } from "../../hooks/workOrders/useWorkOrderOrStub";
import { buildOrderThread } from "../../utils/threads";
import LoadingScreen from "../layout/LoadingScreen";
import ScrollScreen from "../layout/ScrollScreen";
import EmptyCard from "../ui/EmptyCard";

function OrderThreadLoader({ filter, title, children }) {
  const { query, workOrder } = useWorkOrderOrStub(filter.workOrderId);
  if (!workOrder) return <LoadingScreen title={title} query={query} />;
  return children(buildOrderThread(workOrder));
}

function RecordThreadLoader({ filter, title, children }) {
  const { query, thread } = useRecordThread(filter);
  // After a failed load, a comment can still be written and an unsent one corrected.
  if (!query.isFetched) return <LoadingScreen title={title} query={query} />;
  return children(thread);
}

/** Calls `children(thread)` with the thread that `filter` names. */
export default function ThreadLoader(props) {
  if (isEmpty(props.filter)) {
    return (
      <ScrollScreen title={props.title}>
        <EmptyCard
          icon="chatbubble-outline"
          title="This link is incomplete"
          message="Open the work order or other record, and find its comments there."
        />
      </ScrollScreen>
    );
  }
  return props.filter.workOrderId ? (
    <OrderThreadLoader {...props} />
  ) : (
    <RecordThreadLoader {...props} />
  );
}
