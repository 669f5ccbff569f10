import { formatCalendarDate, formatNumber } from "@townkeep/domain/format.js";
import { describeRound } from "@townkeep/domain/scheduleRounds.js";

import { UNFINISHED_FILTER } from "../../utils/workOrders/workOrderFilters";
import Panel from "../ui/Panel";
import ProgressBar from "../ui/ProgressBar";
import Row from "../ui/Row";
import StatTile from "../ui/StatTile";
import Typography from "../ui/Typography";

/** A schedule's current `round`. `onOpenOrders` takes the filters of the work order list. */
export default function RoundPanel({ round, onOpenOrders }) {
  const { dueDate, orderCount, doneCount, failedCount } = round;
  return (
    <Panel title={`Round due ${formatCalendarDate(dueDate)}`}>
      <Typography variant="strong">{describeRound(round)}</Typography>
      <ProgressBar
        label="Round progress"
        count={doneCount}
        totalCount={orderCount}
      />
      <Row gap="md" wrap>
        <StatTile
          value={formatNumber(orderCount - doneCount)}
          label="To do"
          tone="blue"
          onPress={() => onOpenOrders({ status: UNFINISHED_FILTER })}
        />
        {failedCount > 0 && (
          <StatTile
            value={formatNumber(failedCount)}
            label="Failed"
            tone="red"
            onPress={() => onOpenOrders({ failed: "true" })}
          />
        )}
      </Row>
    </Panel>
  );
}
