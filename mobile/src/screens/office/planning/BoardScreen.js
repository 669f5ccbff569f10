import { useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { addDays } from "@townkeep/domain/calendar.js";
import { formatCalendarDate } from "@townkeep/domain/format.js";
import { isUnfinished } from "@townkeep/domain/lifecycle.js";
import { dateSchema } from "@townkeep/domain/schemas/fields.js";
import unionBy from "lodash/unionBy";

import ScrollScreen from "../../../components/layout/ScrollScreen";
import BoardAgenda from "../../../components/planning/BoardAgenda";
import BoardCard from "../../../components/planning/BoardCard";
import BoardGrid from "../../../components/planning/BoardGrid";
import BoardTray from "../../../components/planning/BoardTray";
import { DragArea } from "../../../components/planning/DragAndDrop";
import PlanSheet from "../../../components/planning/PlanSheet";
import Banner from "../../../components/ui/Banner";
import Button from "../../../components/ui/Button";
import ChipChoice from "../../../components/ui/ChipChoice";
import Deferred from "../../../components/ui/Deferred";
import IconButton from "../../../components/ui/IconButton";
import QueryStatus from "../../../components/ui/QueryStatus";
import Row from "../../../components/ui/Row";
import Typography from "../../../components/ui/Typography";
import { sizes, space } from "../../../constants/spacing";
import { useLocalAction } from "../../../hooks/useAction";
import { useBoard } from "../../../hooks/planning/useBoard";
import { useBoardDrop } from "../../../hooks/planning/useBoardMoves";
import { useCrews } from "../../../hooks/planning/useCrews";
import { useFormat } from "../../../hooks/useFormat";
import { usePickList } from "../../../hooks/usePickList";
import { useMemberValue } from "../../../hooks/useSession";
import { useRuntime } from "../../../services/RuntimeContext";
import {
  buildBoardRows,
  formatDay,
  getWeekDates,
} from "../../../utils/planning/board";

const ROW_OPTIONS = [
  { value: "people", label: "By person" },
  { value: "crews", label: "By crew" },
];

function WeekPicker({ dates, today, onChange }) {
  return (
    <Row gap="xs" wrap>
      <IconButton
        icon="chevron-back"
        label="Previous week"
        variant="outlined"
        onPress={() => onChange(addDays(dates[0], -7))}
      />
      <Typography variant="title" aria-live="polite">
        {formatDay(dates[0], "MMM D")} – {formatCalendarDate(dates.at(-1))}
      </Typography>
      <IconButton
        icon="chevron-forward"
        label="Next week"
        variant="outlined"
        onPress={() => onChange(addDays(dates[0], 7))}
      />
      {!dates.includes(today) && (
        <Button
          label="This week"
          variant="link"
          onPress={() => onChange(undefined)}
        />
      )}
    </Row>
  );
}

export default function BoardScreen({ navigation, route }) {
  const showsGrid = useWindowDimensions().width >= sizes.content;
  const today = useFormat().getToday();
  const dates = getWeekDates(
    dateSchema.safeParse(route.params?.week).data ?? today,
  );
  const query = useBoard(dates);
  const fieldStaff = usePickList("members").items.filter(
    ({ active, role }) => active && role === "field",
  );
  const [plannedOrder, setPlannedOrder] = useState(null);
  const { memberState } = useRuntime();
  const crews = useCrews();
  const rowKind = useMemberValue("boardRows") ?? "people";
  const selectRowKind = useLocalAction((kind) =>
    memberState.setValue("boardRows", kind),
  );
  const handleDrop = useBoardDrop();
  const hasCrews = crews.length > 0;
  const daySheetsAction = {
    label: "Day sheets",
    hint: "A day's work on paper, for each person",
    icon: "print-outline",
    onPress: () => navigation.navigate("DaySheets"),
  };

  function handleSelect(workOrder) {
    if (isUnfinished(workOrder)) {
      setPlannedOrder(workOrder);
    } else {
      navigation.navigate("WorkOrderDetail", { id: workOrder.id });
    }
  }

  function renderBoard({ week, trays }) {
    const weekProps = {
      dates,
      today,
      onSelect: handleSelect,
    };
    const members = unionBy(
      fieldStaff,
      week.items.flatMap(({ assignees }) => assignees),
      "id",
    );
    return (
      <DragArea
        onDrop={handleDrop}
        renderPreview={({ workOrder }) => <BoardCard workOrder={workOrder} />}
        style={styles.board}
      >
        <BoardTray
          trays={trays}
          isDraggable={showsGrid}
          onSelect={setPlannedOrder}
          onShowAll={(filters) => navigation.navigate("WorkOrders", filters)}
        />
        {week.nextCursor ? (
          <Banner
            tone="amber"
            message={`This week has more work orders than the board can show. These are the ${week.items.length} most pressing.`}
          />
        ) : null}
        {showsGrid ? (
          <BoardGrid
            {...weekProps}
            rows={buildBoardRows(
              week.items,
              members,
              rowKind === "crews" ? crews : [],
            )}
          />
        ) : (
          <BoardAgenda {...weekProps} workOrders={week.items} />
        )}
        {members.length === 0 && (
          <Banner
            message="Add field staff to plan their week here."
            action={{
              label: "Add staff member",
              onPress: () => navigation.navigate("NewMember"),
            }}
          />
        )}
      </DragArea>
    );
  }

  return (
    <ScrollScreen
      title="Week board"
      subtitle={
        showsGrid &&
        "Drag a work order to a person and a day, or select it to change both"
      }
      isTopLevel
      actions={[hasCrews && daySheetsAction]}
      moreActions={[!hasCrews && daySheetsAction]}
    >
      <Row spread wrap>
        <WeekPicker
          dates={dates}
          today={today}
          onChange={(week) => navigation.setParams({ week })}
        />
        {showsGrid && hasCrews && (
          <ChipChoice
            label="Rows"
            options={ROW_OPTIONS}
            value={rowKind}
            onChange={selectRowKind.run}
          />
        )}
      </Row>
      <Deferred>
        {query.data ? renderBoard(query.data) : <QueryStatus query={query} />}
      </Deferred>
      {plannedOrder && (
        <PlanSheet
          workOrder={plannedOrder}
          dates={dates}
          onClose={() => setPlannedOrder(null)}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  board: { gap: space.md },
});
