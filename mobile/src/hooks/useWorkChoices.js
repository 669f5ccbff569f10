import { useState } from "react";
import unionBy from "lodash/unionBy";

import { usePickList } from "./usePickList";
import { usePermission, useSession } from "./useSession";

/**
 * The people whose time the member may log on `workOrder`: themselves and its assignees first.
 * `onPick` adds one found by a server search, beyond the stored list.
 */
export function useCrewChoices(workOrder) {
  const { member } = useSession();
  const [pickedMembers, setPickedMembers] = useState([]);
  const staff = usePickList("members", {
    enabled: usePermission("manageWorkOrders"),
  }).items;
  const assignees = workOrder.assignees.map(
    (assignee) => staff.find(({ id }) => id === assignee.id) ?? assignee,
  );
  const nearbyMembers = unionBy([member], assignees, "id");
  return {
    records: unionBy(
      nearbyMembers,
      staff.filter(({ active }) => active),
      pickedMembers,
      "id",
    ),
    maxChips: nearbyMembers.length,
    onPick: (pickedMember) =>
      setPickedMembers([...pickedMembers, pickedMember]),
  };
}

/** The equipment that can be allocated. */
export function useEquipmentChoices() {
  const [pickedItems, setPickedItems] = useState([]);
  const { items } = usePickList("equipment");
  return {
    records: unionBy(items, pickedItems, "id").map((item) => ({
      ...item,
      isUnavailable: item.status === "out_of_service",
    })),
    maxChips: 6,
    onPick: (item) => setPickedItems([...pickedItems, item]),
  };
}
