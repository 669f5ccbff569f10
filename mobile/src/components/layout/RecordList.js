import { memo, useMemo } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";

import { sizes, space } from "../../constants/spacing";
import { useIsWide } from "../../hooks/useIsWide";
import Banner from "../ui/Banner";
import Icon from "../ui/Icon";
import QueryStatus from "../ui/QueryStatus";
import Spinner from "../ui/Spinner";
import Stack from "../ui/Stack";
import Touchable from "../ui/Touchable";
import ListCell from "./ListCell";
import TableRow, { TableHeading } from "./TableRow";
import { useContentStyle } from "./useContentStyle";
import { useRefreshControl } from "./useRefreshControl";

const RecordListItem = memo(function RecordListItem({
  item,
  columns,
  CardComponent,
  onOpen,
  checkboxLabel,
  isSelected,
  onToggle,
}) {
  const checkbox = checkboxLabel ? (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={checkboxLabel}
      onPress={() => onToggle(item)}
      style={styles.checkbox}
    >
      <Icon
        name={isSelected ? "checkbox" : "square-outline"}
        size={22}
        color={isSelected ? "royalNavy" : "textMuted"}
      />
    </Touchable>
  ) : null;

  if (columns)
    return (
      <TableRow
        columns={columns}
        item={item}
        checkbox={checkbox}
        onPress={() => onOpen(item)}
      />
    );
  return (
    <View style={styles.cardRow}>
      {checkbox}
      <View style={styles.card}>
        <CardComponent
          item={item}
          onPress={() => (checkbox ? onToggle(item) : onOpen(item))}
        />
      </View>
    </View>
  );
});

/**
 * A virtual, endless list with its loading, empty and error states: cards on a phone, and a table
 * on a desktop when it has `columns`. Keep `columns` and `onOpen` stable so rows are not redrawn.
 *
 * @param {{ query, items }} props.list From usePagedQuery.
 * @param {Function} props.CardComponent Takes `item` and `onPress`.
 * @param {object[]} [props.columns] See TableRow. An `isOptional` column needs a full-width window.
 * @param {object} [props.selection] From useSelection; needs `getItemLabel(item)`.
 * @param {{ name, select }} [props.sort] Lets the heading of a column with a `sortName` select it.
 * @param {number} [props.initialCardCount] The cards that fill a phone's screen below `header`.
 */
export default function RecordList({
  list,
  header,
  empty,
  columns,
  CardComponent,
  onOpen,
  selection,
  getItemLabel,
  sort,
  initialCardCount = 6,
}) {
  const { query, items } = list;
  const isWide = useIsWide();
  const showsOptionalColumns = useWindowDimensions().width >= sizes.content;
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl();
  const hasCheckboxes = Boolean(selection) && (isWide || selection.isActive);
  const tableColumns = useMemo(
    () =>
      isWide
        ? columns?.filter(
            (column) => showsOptionalColumns || !column.isOptional,
          )
        : undefined,
    [columns, isWide, showsOptionalColumns],
  );

  function handleEndReached() {
    if (
      query.hasNextPage &&
      !query.isFetchingNextPage &&
      !query.isFetchNextPageError
    )
      query.fetchNextPage();
  }

  function renderFooter() {
    if (query.isFetchNextPageError) {
      return (
        <Banner
          tone="amber"
          message={query.error.message}
          action={{ label: "Try again", onPress: query.fetchNextPage }}
        />
      );
    }
    return query.hasNextPage ? <Spinner /> : null;
  }

  // Being offline is already shown by the sync strip.
  const refreshError =
    query.isRefetchError && !query.error.isNetworkError ? query.error : null;

  return (
    <FlatList
      data={items}
      extraData={selection}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <RecordListItem
          item={item}
          columns={tableColumns}
          CardComponent={CardComponent}
          onOpen={onOpen}
          checkboxLabel={
            hasCheckboxes ? `Select ${getItemLabel(item)}` : undefined
          }
          isSelected={selection?.ids.includes(item.id)}
          onToggle={selection?.toggle}
        />
      )}
      CellRendererComponent={ListCell}
      ListHeaderComponent={
        <>
          <Stack gap="sm" style={styles.header}>
            {header}
            {refreshError && (
              <Banner
                tone="amber"
                message={`This list may be out of date. ${refreshError.message}`}
              />
            )}
          </Stack>
          {tableColumns && items.length > 0 && (
            <TableHeading
              columns={tableColumns}
              hasCheckbox={hasCheckboxes}
              sort={sort}
            />
          )}
        </>
      }
      ListEmptyComponent={query.data ? empty : <QueryStatus query={query} />}
      ListFooterComponent={renderFooter()}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1.5}
      initialNumToRender={tableColumns ? 15 : initialCardCount}
      maxToRenderPerBatch={tableColumns ? 10 : 4}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: space.sm },
  cardRow: { flexDirection: "row", marginBottom: space.md },
  card: { flex: 1 },
  checkbox: {
    width: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    outlineOffset: -2,
  },
});
