import { CATEGORY_LABELS, getLabel } from "@townkeep/domain/enums.js";

import ArchivableListToolbar from "../../../components/layout/ArchivableListToolbar";
import EmptyList from "../../../components/layout/EmptyList";
import RecordList from "../../../components/layout/RecordList";
import Screen from "../../../components/layout/Screen";
import RecordCard from "../../../components/records/RecordCard";
import IconTile from "../../../components/ui/IconTile";
import { describeTarget } from "../../../components/workTypes/WorkTypePickerSheet";
import { CATEGORY_APPEARANCE } from "../../../constants/appearance";
import { useAction } from "../../../hooks/useAction";
import { usePagedQuery } from "../../../hooks/useApiQuery";
import { useOpenRecord } from "../../../hooks/useOpenRecord";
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

export default function WorkTypesScreen({ navigation, route }) {
  const { api } = useRuntime();
  const params = route.params ?? {};
  const { q, archived } = params;
  const list = usePagedQuery("listWorkTypes", {
    q,
    archived: archived ?? "false",
  });
  const addStarterTypes = useAction(api.addStarterWorkTypes);
  const addAction = {
    label: "Add work type",
    onPress: () => navigation.navigate("NewWorkType"),
  };

  const header = (
    <ArchivableListToolbar
      searchLabel="Search work types"
      params={params}
      onChange={navigation.setParams}
    />
  );
  const empty = (
    <EmptyList
      isFiltered={Boolean(q || archived)}
      onClearFilters={() =>
        navigation.setParams({ q: undefined, archived: undefined })
      }
      icon="pricetags-outline"
      title="No work types yet"
      message="Name your kinds of work, such as pothole patching. A type fills in a work order, sets its target date and lets crews count what they did."
      addAction={addAction}
      importAction={{
        label: "Add the starter list",
        icon: "list-outline",
        isBusy: addStarterTypes.isRunning,
        onPress: () => addStarterTypes.run(),
      }}
    />
  );
  return (
    <Screen title="Work types" primaryAction={addAction}>
      <RecordList
        list={list}
        header={header}
        empty={empty}
        columns={COLUMNS}
        CardComponent={WorkTypeCard}
        onOpen={useOpenRecord("EditWorkType")}
      />
    </Screen>
  );
}
