import { useNavigation } from "@react-navigation/native";

import { useFormat } from "../../hooks/useFormat";
import { usePermission } from "../../hooks/useSession";
import Banner from "../ui/Banner";

export default function UnbilledBanner({ workOrder }) {
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const canInvoice = usePermission("manageInvoices");
  const { unbilledCost, invoiceId } = workOrder;
  if (!unbilledCost || !canInvoice) return null;
  return (
    <Banner
      tone="amber"
      icon="receipt"
      message={`${formatMoney(unbilledCost)} of this cost arrived after invoicing and is not on the invoice.`}
      action={{
        label: "Open invoice",
        onPress: () => navigation.navigate("InvoiceDetail", { id: invoiceId }),
      }}
    />
  );
}
