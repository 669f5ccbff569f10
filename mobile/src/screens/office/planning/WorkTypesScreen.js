import { CATEGORY_LABELS, getLabel } from "@townkeep/domain/enums.js";

import ListScreen from "../../../components/layout/ListScreen";
import RecordCard from "../../../components/records/RecordCard";
import IconTile from "../../../components/ui/IconTile";
import { describeTarget } from "../../../components/workTypes/WorkTypePickerSheet";
import { CATEGORY_APPEARANCE } from "../../../constants/appearance";
import { useAction } from "../../../hooks/useAction";
import { useRuntime } from "../../../services/RuntimeContext";
import { joinFacts } from "../../../utils/text";

const getCategoryLabel = ({ category }) => getLabel(CATEGORY_LABELS, category);

const COLUMNS = [
  { title: "Name", flex: 2, isPrimary: true, render: ({ name }) => name },
  { title: "Category", render: getCategoryLabel },
  { title: "Unit", render: ({ unit }) => unit },
  { title: "Target", render: describeTarget },
  { title: "Account code", render: ({ accountCode }) => accountCode },
];

function WorkTypeCard({ item, onPress }) {
  return (
    <RecordCard
      leading={<IconTile {...CATEGORY_APPEARANCE[item.category]} size={48} />}
      title={item.name}
      facts={joinFacts(getCategoryLabel(item), item.unit, describeTarget(item))}
      onPress={onPress}
    />
  );
}

export default function WorkTypesScreen() {
  const addStarterTypes = useAction(useRuntime().api.addStarterWorkTypes);
  return (
    <ListScreen
      title="Work types"
      methodName="listWorkTypes"
      addLabel="Add work type"
      addScreenName="NewWorkType"
      recordScreenName="EditWorkType"
      columns={COLUMNS}
      CardComponent={WorkTypeCard}
      emptyProps={{
        icon: "pricetags-outline",
        title: "No work types yet",
        message:
          "Name your kinds of work, such as pothole patching. A type fills in a work order, sets its target date and lets crews count what they did.",
        importAction: {
          label: "Add the starter list",
          icon: "list-outline",
          isBusy: addStarterTypes.isRunning,
          onPress: () => addStarterTypes.run(),
        },
      }}
    />
  );
}
