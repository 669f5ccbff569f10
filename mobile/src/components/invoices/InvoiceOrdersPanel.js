import { useNavigation } from "@react-navigation/native";
import { listBilledOrders } from "@townkeep/domain/invoiceLines.js";

import { useAction } from "../../hooks/useAction";
import { useDraftWrites } from "../../hooks/forms/useDraftWrites";
import { useFormat } from "../../hooks/useFormat";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { useVisibleRows } from "../../hooks/useVisibleRows";
import { getWorkOrderName } from "../../utils/text";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import Incremental from "../ui/Incremental";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";
import Row from "../ui/Row";
import Stack from "../ui/Stack";

/** An invoice's work orders. A draft's can be added to and taken off. */
export default function InvoiceOrdersPanel({ invoice }) {
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const openWorkOrder = useOpenRecord("WorkOrderDetail");
  const removeOrder = useAction(useDraftWrites(invoice.id).removeOrder);
  const { visibleRows, showMoreAction } = useVisibleRows(
    listBilledOrders(invoice),
  );
  const isDraft = invoice.status === "draft";

  const addButton = isDraft && (
    <Button
      label="Add orders"
      icon="add"
      variant="tinted"
      onPress={() =>
        navigation.navigate("AddInvoiceOrders", { id: invoice.id })
      }
    />
  );
  return (
    <Panel title="Work orders" action={addButton}>
      <Incremental>
        {visibleRows.map((workOrder) => (
          <Row key={workOrder.id}>
            <Stack grow>
              <ListRow
                title={getWorkOrderName(workOrder)}
                subtitle={
                  isDraft &&
                  workOrder.billedAmount !== workOrder.costTotal &&
                  `Bills ${formatMoney(workOrder.billedAmount)} for a cost of ${formatMoney(workOrder.costTotal)}`
                }
                onPress={() => openWorkOrder(workOrder)}
              />
            </Stack>
            {isDraft && invoice.workOrders.length > 1 && (
              <IconButton
                icon="close"
                label={`Take #${workOrder.number} off this draft`}
                variant="quiet"
                onPress={() => removeOrder.run(workOrder)}
              />
            )}
          </Row>
        ))}
      </Incremental>
      {showMoreAction && <Button variant="quiet" {...showMoreAction} />}
    </Panel>
  );
}
