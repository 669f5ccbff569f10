import { useNavigation } from "@react-navigation/native";
import { CATEGORY_LABELS, getLabel } from "@townkeep/domain/enums.js";
import { formatCalendarDate } from "@townkeep/domain/format.js";
import { formatQuantity } from "@townkeep/domain/quantities.js";

import { CATEGORY_APPEARANCE } from "../../constants/appearance";
import { useCanUseAssets } from "../../hooks/useAssets";
import { useFormat } from "../../hooks/useFormat";
import { usePermission } from "../../hooks/useSession";
import { getAssigneeNames, joinFacts } from "../../utils/text";
import LocationFacts from "../map/LocationFacts";
import FactRow from "../ui/FactRow";
import Panel from "../ui/Panel";
import { describeTarget } from "../workTypes/WorkTypePickerSheet";

export default function WorkOrderFacts({ workOrder }) {
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const isOffice = usePermission("manageWorkOrders");
  const canOpenAsset = useCanUseAssets();
  const canOpenInvoice = usePermission("manageInvoices");
  const { category, asset, invoiceId, scheduleId } = workOrder;

  return (
    <Panel title="Details">
      <FactRow
        {...CATEGORY_APPEARANCE[category]}
        label="Category"
        value={getLabel(CATEGORY_LABELS, category)}
      />
      {workOrder.workTypeName ? (
        <FactRow
          icon="pricetag-outline"
          label="Work type"
          value={workOrder.workTypeName}
        />
      ) : null}
      {workOrder.targetDate ? (
        <FactRow
          icon="flag-outline"
          label="Target date"
          value={formatCalendarDate(workOrder.targetDate)}
          subtitle={`${describeTarget(workOrder)}, from ${formatDate(workOrder.reportedAt)}`}
        />
      ) : null}
      {typeof workOrder.quantity === "number" && (
        <FactRow
          icon="calculator-outline"
          label="Quantity"
          value={formatQuantity(workOrder)}
        />
      )}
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
            canOpenAsset &&
            (() =>
              navigation.navigate(isOffice ? "AssetDetail" : "FieldAsset", {
                id: asset.id,
              }))
          }
        />
      )}
      {workOrder.districtName ? (
        <FactRow
          icon="map-outline"
          label="District"
          value={workOrder.districtName}
        />
      ) : null}
      {workOrder.projectId ? (
        <FactRow
          icon="folder-outline"
          label="Project"
          value={workOrder.projectName}
          onPress={
            isOffice &&
            (() =>
              navigation.navigate("ProjectDetail", { id: workOrder.projectId }))
          }
        />
      ) : null}
      {scheduleId && isOffice ? (
        <FactRow
          icon="repeat"
          label="Schedule"
          value="Recurring work"
          onPress={() =>
            navigation.navigate("ScheduleDetail", { id: scheduleId })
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
