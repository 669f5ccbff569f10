import { getTotalHours } from "@townkeep/domain/timesheets/hourLines.js";

import { useTimesheetPrinting } from "../../hooks/timesheets/useTimesheetPrinting";
import { joinFacts } from "../../utils/text";
import { describeFigures, formatHours } from "../../utils/timesheets";
import IconButton from "../ui/IconButton";
import Incremental from "../ui/Incremental";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";
import Row from "../ui/Row";
import Typography from "../ui/Typography";

function MemberTotalRow({ range, row }) {
  const { icon, label, onPress } = useTimesheetPrinting(
    { ...range, memberId: row.memberId },
    { label: `Print the sheet of ${row.memberName}`, handlesShortcut: false },
  );
  return (
    <ListRow
      title={joinFacts(row.memberName, row.employeeId)}
      subtitle={describeFigures(row.payable)}
      trailing={
        <Row gap="xs">
          <Typography variant="strong">
            {formatHours(getTotalHours(row.payable))} h
          </Typography>
          <IconButton icon={icon} label={label} onPress={onPress} />
        </Row>
      }
    />
  );
}

export default function PeriodTotalsPanel({ range, rows }) {
  return (
    <Panel title="Hours to pay" icon="people-outline">
      <Incremental>
        {rows.map((row) => (
          <MemberTotalRow key={row.memberId} range={range} row={row} />
        ))}
      </Incremental>
    </Panel>
  );
}
