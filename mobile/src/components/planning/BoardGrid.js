import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { isUnfinished } from "@townkeep/domain/lifecycle.js";
import groupBy from "lodash/groupBy";

import { palette } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { space } from "../../constants/spacing";
import { formatDay } from "../../utils/board";
import { getDisplayName } from "../../utils/text";
import Button from "../ui/Button";
import Typography from "../ui/Typography";
import BoardCard from "./BoardCard";
import { Draggable, DropTarget } from "./DragAndDrop";

const UNASSIGNED_ROW = { id: null, name: "Unassigned" };
// Keeps the staff rows within reach of a drag on a day with a whole schedule's orders.
const COLLAPSED_UNASSIGNED_COUNT = 2;

function BoardCell({ member, date, isToday, workOrders, onSelect }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible =
    !member.id && workOrders.length > COLLAPSED_UNASSIGNED_COUNT;
  const visibleOrders =
    isCollapsible && !isExpanded
      ? workOrders.slice(0, COLLAPSED_UNASSIGNED_COUNT)
      : workOrders;
  return (
    <DropTarget
      targetKey={`${member.id}/${date}`}
      value={{ memberId: member.id, memberName: getDisplayName(member), date }}
      role="group"
      aria-label={`${getDisplayName(member)}, ${formatDay(date, "dddd")}`}
      style={[styles.cell, isToday && styles.todayCell]}
    >
      {/* The column headings scroll out of sight in a long week. */}
      {member.id ? (
        <Typography variant="caption" aria-hidden>
          {formatDay(date)}
        </Typography>
      ) : null}
      {visibleOrders.map((workOrder) => (
        <Draggable
          key={workOrder.id}
          item={{ workOrder, fromMemberId: member.id }}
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

/** Staff by day, below a row for the orders that nobody has. Must be inside a DragArea. */
export default function BoardGrid({
  dates,
  today,
  members,
  workOrders,
  onSelect,
}) {
  const ordersByDate = groupBy(workOrders, "dueDate");

  function renderCell(member, date) {
    const cellOrders = (ordersByDate[date] ?? []).filter(({ assigneeIds }) =>
      member.id ? assigneeIds.includes(member.id) : assigneeIds.length === 0,
    );
    return (
      <BoardCell
        key={date}
        member={member}
        date={date}
        isToday={date === today}
        workOrders={cellOrders}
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
      {[UNASSIGNED_ROW, ...members].map((member) => (
        <View
          key={member.id ?? "unassigned"}
          style={[styles.row, styles.memberRow]}
        >
          <View style={styles.nameCell}>
            <Typography variant="label" numberOfLines={3}>
              {getDisplayName(member)}
            </Typography>
          </View>
          {dates.map((date) => renderCell(member, date))}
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
