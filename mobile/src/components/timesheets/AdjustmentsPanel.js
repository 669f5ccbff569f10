import { formatCalendarDate } from "@townkeep/domain/format.js";
import some from "lodash/some";

import { joinFacts } from "../../utils/text";
import { describeAdjustment } from "../../utils/timesheets";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";
import Tag from "../ui/Tag";
import Typography from "../ui/Typography";

/** The `adjustments` of each of `rows`. Renders nothing when there are none. */
export default function AdjustmentsPanel({ rows, flags, onOpenDay }) {
  if (rows.every(({ adjustments }) => adjustments.length === 0)) return null;
  return (
    <Panel title="Adjustments" icon="git-compare-outline">
      <Typography variant="secondary">
        Hours that arrived or changed after their own period was approved. They
        count in this period’s totals.
      </Typography>
      {rows.flatMap((row) =>
        row.adjustments.map((adjustment) => {
          const { date } = adjustment;
          const hasOverlap = some(flags, {
            memberId: row.memberId,
            date,
            kind: "overlap",
          });
          return (
            <ListRow
              key={`${row.memberId} ${date}`}
              title={joinFacts(row.memberName, formatCalendarDate(date))}
              subtitle={describeAdjustment(adjustment)}
              trailing={hasOverlap && <Tag label="Overlap" tone="red" />}
              onPress={onOpenDay && (() => onOpenDay({ row, date }))}
            />
          );
        }),
      )}
    </Panel>
  );
}
