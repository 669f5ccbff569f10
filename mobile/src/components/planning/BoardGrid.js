import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { isUnfinished } from "@townkeep/domain/lifecycle.js";

import { palette } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { space } from "../../constants/spacing";
import { formatDay } from "../../utils/planning/board";
import Button from "../ui/Button";
import Typography from "../ui/Typography";
import BoardCard from "./BoardCard";
import { Draggable, DropTarget } from "./DragAndDrop";

// Keeps the staff rows within reach of a drag on a day with a whole schedule's orders.
const COLLAPSED_UNASSIGNED_COUNT = 2;

function BoardCell({ row, date, isToday, workOrders, onSelect }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible =
    !row.id && workOrders.length > COLLAPSED_UNASSIGNED_COUNT;
  const visibleOrders =
    isCollapsible && !isExpanded
      ? workOrders.slice(0, COLLAPSED_UNASSIGNED_COUNT)
      : workOrders;
  return (
    <DropTarget
      targetKey={`${row.id}/${date}`}
      value={{ memberIds: row.memberIds, rowName: row.name, date }}
      role="group"
      aria-label={`${row.name}, ${formatDay(date, "dddd")}`}
      style={[styles.cell, isToday && styles.todayCell]}
    >
      {/* The column headings scroll out of sight in a long week. */}
      {row.id ? (
        <Typography variant="caption" aria-hidden>
          {formatDay(date)}
        </Typography>
      ) : null}
      {visibleOrders.map((workOrder) => (
        <Draggable
          key={workOrder.id}
          item={{ workOrder, fromMemberIds: row.memberIds }}
          isEnabled={isUnfinished(workOrder)}
        >
          <BoardCard
            workOrder={workOrder}
            onPress={() => onSelect(workOrder)}
          />
        </Draggable>
      ))}
      {isCollapsible && (
        <Button
          label={
            isExpanded
              ? "Fewer"
              : `${workOrders.length - visibleOrders.length} more`
          }
          variant="link"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </DropTarget>
  );
}

/** The `rows` of buildBoardRows by day. Must be inside a DragArea. */
export default function BoardGrid({ dates, today, rows, onSelect }) {
  function renderCell(row, date) {
    return (
      <BoardCell
        key={date}
        row={row}
        date={date}
        isToday={date === today}
        workOrders={row.workOrders.filter(({ dueDate }) => dueDate === date)}
        onSelect={onSelect}
      />
    );
  }

  return (
    <View style={styles.grid}>
      <View style={[styles.row, styles.headingRow]}>
        <View style={styles.nameCell}>
          <Typography variant="overline">Staff</Typography>
        </View>
        {dates.map((date) => (
          <View
            key={date}
            style={[
              styles.cell,
              styles.headingCell,
              date === today && styles.todayHeading,
            ]}
          >
            <Typography
              variant="overline"
              color={date === today ? "onNavy" : undefined}
            >
              {date === today ? "Today" : formatDay(date)}
            </Typography>
          </View>
        ))}
      </View>
      {rows.map((row) => (
        <View
          key={row.id ?? "unassigned"}
          style={[styles.row, styles.memberRow]}
        >
          <View style={styles.nameCell}>
            <Typography variant="label" numberOfLines={3}>
              {row.name}
            </Typography>
          </View>
          {dates.map((date) => renderCell(row, date))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    overflow: "hidden",
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  row: { flexDirection: "row" },
  headingRow: { backgroundColor: palette.brandTint },
  memberRow: {
    minHeight: 56,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  nameCell: { width: 112, padding: space.md },
  cell: {
    flex: 1,
    gap: space.xs,
    padding: space.xs,
    borderLeftWidth: 1,
    borderLeftColor: palette.hairline,
  },
  headingCell: { alignItems: "center", justifyContent: "center" },
  todayHeading: { backgroundColor: palette.royalNavy },
  todayCell: { backgroundColor: palette.inset },
});
