import { formatOrderNumbers } from "../../utils/finance/invoiceFacts";
import Banner from "../ui/Banner";

export default function UnavailableOrdersBanner({ workOrders, action }) {
  if (workOrders.length === 0) return null;
  return (
    <Banner
      tone="amber"
      message={`No longer ticked, because invoiced or reopened in the meantime: ${formatOrderNumbers(workOrders)}.`}
      action={action}
    />
  );
}
