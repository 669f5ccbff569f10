import { useWorkOrderOrStub } from "../../hooks/workOrders/useWorkOrderOrStub";
import LoadingScreen from "../layout/LoadingScreen";

/** Calls `children(workOrder, query)` with the stored or fetched order, so that it also works offline. */
export default function WorkOrderLoader({ id, title, children }) {
  const { query, workOrder } = useWorkOrderOrStub(id);
  return workOrder ? (
    children(workOrder, query)
  ) : (
    <LoadingScreen title={title} query={query} />
  );
}
