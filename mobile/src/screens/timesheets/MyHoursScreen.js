import {
  buildLine,
  FIGURE_LABELS,
  getTotalHours,
  sumFigures,
} from "@townkeep/domain/timesheets/hourLines.js";
import {
  clipRange,
  filterByDate,
  formatDay,
  formatPeriod,
  listWeeks,
} from "@townkeep/domain/timesheets/payPeriods.js";
import groupBy from "lodash/groupBy";
import mapValues from "lodash/mapValues";
import sumBy from "lodash/sumBy";

import ScrollScreen from "../../components/layout/ScrollScreen";
import AdjustmentsPanel from "../../components/timesheets/AdjustmentsPanel";
import HoursRow from "../../components/timesheets/HoursRow";
import PeriodHero from "../../components/timesheets/PeriodHero";
import Banner from "../../components/ui/Banner";
import EmptyCard from "../../components/ui/EmptyCard";
import InsetPanel from "../../components/ui/InsetPanel";
import Panel from "../../components/ui/Panel";
import QueryStatus from "../../components/ui/QueryStatus";
import Row from "../../components/ui/Row";
import Typography from "../../components/ui/Typography";
import { useOwnHours } from "../../hooks/timesheets/useOwnHours";
import { usePeriodDate } from "../../hooks/timesheets/usePeriodDate";
import { useSession } from "../../hooks/useSession";
import {
  describeFigures,
  formatHours,
  getApprovalLabel,
} from "../../utils/timesheets";

const sumRecords = (records) => sumFigures(records.map(buildLine));

function WeekPanel({ week, records, onOpen }) {
  if (records.length === 0) return null;
  return (
    <Panel title={formatPeriod(week)} icon="calendar-outline">
      <Typography variant="secondary">
        {describeFigures(sumRecords(records))}
      </Typography>
      {Object.entries(groupBy(records, "date"))
        .reverse()
        .map(([date, dayRecords]) => (
          <InsetPanel key={date} gap="sm">
            <Row spread>
              <Typography variant="overline" level={3}>
                {formatDay(date)}
              </Typography>
              <Typography variant="label">
                {formatHours(getTotalHours(sumRecords(dayRecords)))} h
              </Typography>
            </Row>
            {dayRecords.map((record) => (
              <HoursRow key={record.id} record={record} onOpen={onOpen} />
            ))}
          </InsetPanel>
        ))}
    </Panel>
  );
}

/** A field worker's own hours in a pay period, newest first, with unsent work included. */
export default function MyHoursScreen({ navigation }) {
  const { organization } = useSession();
  const [date, setDate] = usePeriodDate();
  const { query, isLoaded, period, records } = useOwnHours(date);
  const figures = [
    period.approvedFigures ?? sumRecords(records),
    ...period.adjustments,
  ];

  return (
    <ScrollScreen
      title="My hours"
      isTopLevel
      isNarrow
      primaryAction={{
        label: "Add hours",
        onPress: () => navigation.navigate("NewOtherHours"),
      }}
    >
      <PeriodHero
        period={period}
        status={isLoaded ? getApprovalLabel(period) : "Unsent hours only"}
        figures={mapValues(FIGURE_LABELS, (label, name) =>
          sumBy(figures, name),
        )}
        onChangeDate={setDate}
      />
      {!isLoaded && <QueryStatus query={query} />}
      {period.approved && (
        <Banner
          icon="lock-closed"
          message="Only the office can change approved hours. Any that were added or corrected since are listed here, but count in a later period’s total."
        />
      )}
      <AdjustmentsPanel rows={[period]} />
      {isLoaded && records.length === 0 && (
        <EmptyCard
          icon="time-outline"
          title="No hours in this period"
          message="Time that you log on work orders appears here. Add yard time, training, standby and leave with the + button."
        />
      )}
      {listWeeks(period, organization)
        .reverse()
        .map((week) => (
          <WeekPanel
            key={week.from}
            week={clipRange(week, period)}
            records={filterByDate(records, week)}
            onOpen={navigation.navigate}
          />
        ))}
    </ScrollScreen>
  );
}
