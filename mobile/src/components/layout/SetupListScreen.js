import { useNavigation, useRoute } from "@react-navigation/native";

import { usePagedQuery } from "../../hooks/useApiQuery";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import ChipChoice from "../ui/ChipChoice";
import EmptyList from "./EmptyList";
import ListToolbar from "./ListToolbar";
import RecordList from "./RecordList";
import Screen from "./Screen";

const CURRENT_VIEW = {
  value: undefined,
  label: "Current",
  filters: { archived: false },
};
const ARCHIVED_VIEW = {
  value: "archived",
  label: "Archived",
  filters: { archived: true },
};

/**
 * A list that is kept under Settings, searched and filtered by the route params `q` and `show`.
 *
 * @param {string} props.methodName The API method that lists the records.
 * @param {boolean} [props.hasFilters] False for a list with neither search nor archived records.
 * @param {object[]} [props.extraViews] `{ value, label, filters }`: chips between Current and Archived.
 * @param {object} props.emptyProps For EmptyList.
 * @param {import("react").ReactNode} [props.banner] Shows above a list that has records.
 */
export default function SetupListScreen({
  title,
  isTopLevel,
  methodName,
  addLabel,
  addScreenName,
  recordScreenName,
  hasFilters = true,
  extraViews = [],
  emptyProps,
  banner,
  actions,
  columns,
  CardComponent,
}) {
  const navigation = useNavigation();
  const params = useRoute().params ?? {};
  const views = [CURRENT_VIEW, ...extraViews, ARCHIVED_VIEW];
  const view = views.find(({ value }) => value === params.show) ?? CURRENT_VIEW;
  const list = usePagedQuery(
    methodName,
    hasFilters ? { q: params.q, ...view.filters } : {},
  );
  const openRecord = useOpenRecord(recordScreenName);
  const addAction = {
    label: addLabel,
    onPress: () => navigation.navigate(addScreenName),
  };

  const header = (
    <>
      {list.items.length > 0 && banner}
      {hasFilters && (
        <>
          <ListToolbar
            searchLabel={`Search ${title.toLowerCase()}`}
            params={params}
            onChange={navigation.setParams}
          />
          <ChipChoice
            label="Show"
            options={views}
            value={view.value}
            onChange={(show) => navigation.setParams({ show })}
          />
        </>
      )}
    </>
  );
  const empty = (
    <EmptyList
      isFiltered={Boolean(params.q || view.value)}
      onClearFilters={() =>
        navigation.setParams({ q: undefined, show: undefined })
      }
      addAction={addAction}
      {...emptyProps}
    />
  );
  return (
    <Screen
      title={title}
      isTopLevel={isTopLevel}
      actions={actions}
      primaryAction={addAction}
    >
      <RecordList
        list={list}
        header={header}
        empty={empty}
        columns={columns}
        CardComponent={CardComponent}
        onOpen={openRecord}
      />
    </Screen>
  );
}
