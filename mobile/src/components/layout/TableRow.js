import { StyleSheet, View } from "react-native";

import { palette } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { sizes, space } from "../../constants/spacing";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import Typography from "../ui/Typography";

const HEADING_PADDING = 10;

function getCellStyle({ width, flex = 1, isNumeric }) {
  return [
    styles.cell,
    width ? { width } : { flex },
    isNumeric && styles.numericCell,
  ];
}

function renderCellContent(column, item) {
  const content = column.render(item);
  if (typeof content !== "string") return content;
  return (
    <Typography
      variant={column.isPrimary ? "strong" : "secondary"}
      numberOfLines={1}
    >
      {content}
    </Typography>
  );
}

function SortButton({ column, sort }) {
  const isSelected = sort.name === column.sortName;
  return (
    <Touchable
      aria-label={`${isSelected ? "Sorted" : "Sort"} by ${column.title}`}
      onPress={() => sort.select(column.sortName)}
      style={styles.sortButton}
    >
      <Typography
        variant="overline"
        color={isSelected ? "royalNavy" : undefined}
      >
        {column.title}
      </Typography>
      <Icon
        name={isSelected ? "arrow-down" : "swap-vertical"}
        size={12}
        color={isSelected ? "royalNavy" : "textMuted"}
      />
    </Touchable>
  );
}

export function TableHeading({ columns, hasCheckbox, sort }) {
  return (
    <View style={[styles.heading, hasCheckbox && styles.indentedHeading]}>
      {columns.map((column) => (
        <View key={column.title} style={getCellStyle(column)}>
          {sort && column.sortName ? (
            <SortButton column={column} sort={sort} />
          ) : (
            <Typography variant="overline" numberOfLines={1}>
              {column.title}
            </Typography>
          )}
        </View>
      ))}
    </View>
  );
}

/** A dense desktop row. A column is `{ title, render(item), width or flex, isPrimary, isNumeric }`. */
export default function TableRow({ columns, item, checkbox, onPress }) {
  return (
    <View style={styles.row}>
      {checkbox}
      <Touchable
        onPress={onPress}
        style={[styles.cells, Boolean(checkbox) && styles.cellsAfterCheckbox]}
        hoverStyle={styles.hovered}
      >
        {columns.map((column) => (
          <View key={column.title} style={getCellStyle(column)}>
            {renderCellContent(column, item)}
          </View>
        ))}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: HEADING_PADDING,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderTopLeftRadius: corners.control,
    borderTopRightRadius: corners.control,
    backgroundColor: palette.brandTint,
  },
  sortButton: {
    flex: 1,
    minHeight: sizes.touchTarget,
    marginVertical: -HEADING_PADDING,
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
  },
  indentedHeading: { paddingLeft: sizes.touchTarget },
  row: {
    flexDirection: "row",
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  cells: {
    flex: 1,
    minHeight: 44,
    flexDirection: "row",
    gap: space.md,
    paddingHorizontal: space.lg,
    outlineOffset: -2,
  },
  cellsAfterCheckbox: { paddingLeft: 0 },
  hovered: { backgroundColor: palette.inset },
  cell: { flexDirection: "row", alignItems: "center", gap: space.sm },
  numericCell: { justifyContent: "flex-end" },
});
