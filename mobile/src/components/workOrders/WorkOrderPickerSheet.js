import { useState } from "react";
import { getLabel, WORK_ORDER_STATUS_LABELS } from "@townkeep/domain/enums.js";
import { containsSearchText } from "@townkeep/domain/searchText.js";

import { CATEGORY_APPEARANCE } from "../../constants/appearance";
import { usePermission } from "../../hooks/useSession";
import {
  useAssignedWorkOrders,
  useWorkOrderList,
} from "../../hooks/useWorkOrders";
import { getWorkOrderName, joinFacts } from "../../utils/text";
import OptionSheet from "../ui/OptionSheet";

function describeWorkOrder(workOrder) {
  const { category, status, address } = workOrder;
  return {
    ...CATEGORY_APPEARANCE[category],
    title: getWorkOrderName(workOrder),
    subtitle: joinFacts(getLabel(WORK_ORDER_STATUS_LABELS, status), address),
  };
}

const isNotCancelled = ({ status }) => status !== "cancelled";

/** The office searches the server; a field worker searches their own orders, also offline. */
export default function WorkOrderPickerSheet({
  isOffered = isNotCancelled,
  ...sheetProps
}) {
  const [searchText, setSearchText] = useState("");
  const isOffice = usePermission("manageWorkOrders");
  const serverList = useWorkOrderList({ q: searchText }, { enabled: isOffice });
  const assignedList = useAssignedWorkOrders();

  const matchesSearch = (workOrder) =>
    isOffice ||
    containsSearchText(
      joinFacts(getWorkOrderName(workOrder), workOrder.address),
      searchText,
    );
  const { query, items } = isOffice ? serverList : assignedList;
  const list = {
    query,
    items: items.filter(
      (workOrder) => isOffered(workOrder) && matchesSearch(workOrder),
    ),
  };
  return (
    <OptionSheet
      {...sheetProps}
      list={list}
      searchText={searchText}
      onSearch={setSearchText}
      describeItem={describeWorkOrder}
    />
  );
}
