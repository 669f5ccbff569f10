import { useFormat } from "../../hooks/useFormat";
import { listHoldReasons } from "../../utils/workOrders/statusHistory";
import Banner from "../ui/Banner";

/** Why the order is on hold, who said so and when. */
export default function HoldReasons({ workOrder }) {
  const { formatRecentTime } = useFormat();
  return listHoldReasons(workOrder).map(({ id, note, byName, at }) => (
    <Banner
      key={id}
      tone="violet"
      icon="pause"
      message={`On hold: ${note}\n${byName}, ${formatRecentTime(at)}`}
    />
  ));
}
