import { useNavigation } from "@react-navigation/native";
import { CATEGORY_LABELS, getLabel } from "@townkeep/domain/enums.js";

import { CATEGORY_APPEARANCE } from "../../constants/appearance";
import { usePermission } from "../../hooks/useSession";
import { getAssigneeNames, joinFacts } from "../../utils/text";
import LocationFacts from "../map/LocationFacts";
import FactRow from "../ui/FactRow";
import Panel from "../ui/Panel";

export default function WorkOrderFacts({ workOrder }) {
  const navigation = useNavigation();
  const isOffice = usePermission("manageWorkOrders");
  const canOpenInvoice = usePermission("manageInvoices");
  const { category, asset, invoiceId, scheduleId } = workOrder;

  return (
    <Panel title="Details">
      <FactRow
        {...CATEGORY_APPEARANCE[category]}
        label="Category"
        value={getLabel(CATEGORY_LABELS, category)}
      />
      <FactRow
        icon="people-outline"
        label="Assignees"
        value={getAssigneeNames(workOrder)}
      />
      {asset && (
        <FactRow
          icon="cube-outline"
          label="Asset"
          value={asset.name}
          subtitle={joinFacts(
            asset.tag,
            asset.archived && "Archived",
            asset.notes,
          )}
          onPress={
            isOffice &&
            (() => navigation.navigate("AssetDetail", { id: asset.id }))
          }
        />
      )}
      {scheduleId && isOffice ? (
        <FactRow
          icon="repeat"
          label="Schedule"
          value="Recurring work"
          onPress={() =>
            navigation.navigate("EditSchedule", { id: scheduleId })
          }
        />
      ) : null}
      {invoiceId && canOpenInvoice ? (
        <FactRow
          icon="receipt-outline"
          label="Invoice"
          value="Open the invoice"
          onPress={() =>
            navigation.navigate("InvoiceDetail", { id: invoiceId })
          }
        />
      ) : null}
      <LocationFacts record={workOrder} />
    </Panel>
  );
}
