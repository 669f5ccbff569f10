import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { space } from "../../constants/spacing";
import { toOptions } from "../../utils/text";
import { ATTENTION_FILTER_LABELS } from "../../utils/workOrders/workOrderFilters";
import Button from "../ui/Button";
import Card from "../ui/Card";
import ChipChoice from "../ui/ChipChoice";
import Typography from "../ui/Typography";
import BoardCard from "./BoardCard";
import { Draggable } from "./DragAndDrop";

/** The unfinished orders that still need planning: overdue, unassigned or undated. */
export default function BoardTray({ trays, isDraggable, onSelect, onShowAll }) {
  const [filterName, setFilterName] = useState("unassigned");
  const { items, nextCursor } = trays[filterName];
  const options = toOptions(ATTENTION_FILTER_LABELS).map(
    ({ value, label }) => ({
      value,
      label: `${label} (${trays[value].items.length}${trays[value].nextCursor ? "+" : ""})`,
    }),
  );

  function renderOrder(workOrder) {
    return (
      <Draggable
        key={workOrder.id}
        item={{ workOrder }}
        isEnabled={isDraggable}
        style={styles.card}
      >
        <BoardCard
          workOrder={workOrder}
          showsAssignees
          onPress={() => onSelect(workOrder)}
        />
      </Draggable>
    );
  }

  return (
    <Card role="region" aria-label="To plan" style={styles.tray}>
      <ChipChoice
        label="To plan"
        scrolls
        options={options}
        value={filterName}
        onChange={setFilterName}
      />
      <ScrollView horizontal contentContainerStyle={styles.cards}>
        {items.map(renderOrder)}
        {items.length === 0 && (
          <Typography variant="secondary">
            Nothing here needs planning.
          </Typography>
        )}
        {nextCursor ? (
          <Button
            label="Show all"
            variant="tinted"
            onPress={() => onShowAll({ [filterName]: "true" })}
          />
        ) : null}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  tray: { gap: space.xs, paddingVertical: space.sm },
  cards: { gap: space.sm, paddingBottom: space.sm },
  card: { width: 176 },
});
