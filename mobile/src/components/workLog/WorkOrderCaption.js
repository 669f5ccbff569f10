import { CATEGORY_APPEARANCE } from "../../constants/appearance";
import { getWorkOrderName } from "../../utils/text";
import ListRow from "../ui/ListRow";

/** Names the order that a form belongs to, briefly enough to keep the fields on the first screen. */
export default function WorkOrderCaption({ workOrder, onPress }) {
  return (
    <ListRow
      {...CATEGORY_APPEARANCE[workOrder.category]}
      title={getWorkOrderName(workOrder)}
      subtitle={workOrder.address}
      numberOfLines={2}
      onPress={onPress}
    />
  );
}
