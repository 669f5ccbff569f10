import { useState } from "react";
import countBy from "lodash/countBy";
import unionBy from "lodash/unionBy";

import { joinFacts } from "../../utils/text";
import { usePickList } from "../usePickList";
import { usePermission, useSession } from "../useSession";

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

/** The equipment that can be allocated. Machines that share a name also show their identifier. */
export function useEquipmentChoices() {
  const [pickedItems, setPickedItems] = useState([]);
  const { items } = usePickList("equipment");
  const allItems = unionBy(items, pickedItems, "id");
  const countsByName = countBy(allItems, ({ name }) => name.toLowerCase());
  return {
    records: allItems.map((item) => ({
      ...item,
      name: joinFacts(
        item.name,
        countsByName[item.name.toLowerCase()] > 1 && item.identifier,
      ),
      isUnavailable: item.status === "out_of_service",
    })),
    maxChips: 6,
    onPick: (item) => setPickedItems([...pickedItems, item]),
  };
}
