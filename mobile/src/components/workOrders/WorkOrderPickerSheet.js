import { useState } from "react";
import { formatOrderLocation } from "@townkeep/domain/format.js";

import { CATEGORY_APPEARANCE } from "../../constants/appearance";
import { usePermission } from "../../hooks/useSession";
import {
  useAssignedWorkOrders,
  useWorkOrderList,
} from "../../hooks/workOrders/useWorkOrders";
import { describeOrderStatus } from "../../utils/workOrders/orderStatus";
import { searchWorkOrders } from "../../utils/workOrders/searchWorkOrders";
import { getWorkOrderName, joinFacts } from "../../utils/text";
import OptionSheet from "../ui/OptionSheet";

function describeWorkOrder(workOrder) {
  return {
    ...CATEGORY_APPEARANCE[workOrder.category],
    title: getWorkOrderName(workOrder),
    subtitle: joinFacts(
      describeOrderStatus(workOrder),
      formatOrderLocation(workOrder),
    ),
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

  const { query, items } = isOffice ? serverList : assignedList;
  const matches = isOffice ? items : searchWorkOrders(items, searchText);
  const list = { query, items: matches.filter(isOffered) };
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
