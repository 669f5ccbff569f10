import intersection from "lodash/intersection";
import { useWatch } from "react-hook-form";

import { useCrews } from "../../hooks/planning/useCrews";
import { usePermission } from "../../hooks/useSession";
import { listOrderCrews } from "../../utils/planning/crews";
import CrewChip from "./CrewChip";

function listAvailableIds(records) {
  return records.filter((record) => !record.isUnavailable).map(({ id }) => id);
}

/** The order's crews. One tap logs those of a crew's people and machines that are among `members` and `equipment`. */
export default function LogCrewChips({ form, workOrder, members, equipment }) {
  const crews = useCrews();
  const isOffice = usePermission("manageWorkOrders");
  const selectedIds = useWatch({
    control: form.control,
    name: ["memberIds", "equipmentIds"],
  }).flat();
  const orderCrews = listOrderCrews(workOrder, crews);
  const offeredCrews = isOffice && orderCrews.length === 0 ? crews : orderCrews;

  return offeredCrews.map((crew) => {
    const memberIds = intersection(
      crew.activeMemberIds,
      listAvailableIds(members),
    );
    const equipmentIds = intersection(
      crew.equipmentIds,
      listAvailableIds(equipment),
    );
    function handlePress() {
      form.setValue("memberIds", memberIds, {
        shouldDirty: true,
        shouldValidate: true,
      });
      form.setValue("equipmentIds", equipmentIds, { shouldDirty: true });
    }
    return (
      <CrewChip
        key={crew.id}
        name={crew.name}
        recordIds={[...memberIds, ...equipmentIds]}
        selectedIds={selectedIds}
        onPress={handlePress}
      />
    );
  });
}
