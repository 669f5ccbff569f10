import { useNavigation, useRoute } from "@react-navigation/native";

import { usePagedQuery } from "../../hooks/useApiQuery";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import ChipChoice from "../ui/ChipChoice";
import EmptyList from "./EmptyList";
import ListToolbar from "./ListToolbar";
import RecordList from "./RecordList";
import Screen from "./Screen";

/** A `filter` for ListScreen, with `extraOptions` between Current and Archived. */
export function createArchiveFilter(extraOptions = []) {
  return {
    paramName: "show",
    label: "Show",
    options: [
      { value: undefined, label: "Current", query: { archived: false } },
      ...extraOptions,
      { value: "archived", label: "Archived", query: { archived: true } },
    ],
  };
}

function getSelectedOption({ paramName, options }, params) {
  return options.find(({ value }) => value === params[paramName]) ?? options[0];
}

/** The API query for the route's `params`. An option without a `query` sends its value as `paramName`. */
export function getListQuery(filter, params = {}) {
  const { value, query } = getSelectedOption(filter, params);
  return { q: params.q, ...(query ?? { [filter.paramName]: value }) };
}

/**
 * A list of records with search and one row of filter chips, both kept in the route's params.
 *
 * @param {string} props.methodName The API method that lists the records.
 * @param {?object} [props.filter] `{ paramName, label, options }`. Null for neither search nor chips.
 * @param {object} props.emptyProps For EmptyList.
 * @param {number} [props.initialCount] The records of a new organization. The empty state shows above that many too.
 * @param {import("react").ReactNode} [props.banner] Shows above a list that has records or is filtered.
 */
export default function ListScreen({
  title,
  isTopLevel,
  methodName,
  queryOptions,
  addLabel,
  addScreenName,
  recordScreenName,
  filter = createArchiveFilter(),
  emptyProps,
  initialCount,
  banner,
  actions,
  columns,
  CardComponent,
}) {
  const navigation = useNavigation();
  const params = useRoute().params ?? {};
  const filterValue = filter && getSelectedOption(filter, params).value;
  const isFiltered = Boolean(filter && (params.q || filterValue));
  const list = usePagedQuery(
    methodName,
    filter ? getListQuery(filter, params) : {},
    queryOptions,
  );
  const openRecord = useOpenRecord(recordScreenName);
  const addAction = {
    label: addLabel,
    onPress: () => navigation.navigate(addScreenName),
  };

  const empty = (
    <EmptyList
      isFiltered={isFiltered}
      onClearFilters={() =>
        navigation.setParams({ q: undefined, [filter.paramName]: undefined })
      }
      addAction={addAction}
      {...emptyProps}
    />
  );
  const hasOnlyInitialRecords =
    !isFiltered &&
    !list.query.isPlaceholderData &&
    list.items.length === initialCount;
  const header = (
    <>
      {(list.items.length > 0 || isFiltered) && banner}
      {filter && (
        <>
          <ListToolbar
            searchLabel={`Search ${title.toLowerCase()}`}
            params={params}
            onChange={navigation.setParams}
          />
          <ChipChoice
            label={filter.label}
            scrolls
            options={filter.options}
            value={filterValue}
            onChange={(value) =>
              navigation.setParams({ [filter.paramName]: value })
            }
          />
        </>
      )}
      {hasOnlyInitialRecords && empty}
    </>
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
