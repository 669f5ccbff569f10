import { useMemo, useState } from "react";
import { keepPreviousData } from "@tanstack/react-query";
import { containsDate } from "@townkeep/domain/timesheets/payPeriods.js";
import chunk from "lodash/chunk";
import truncate from "lodash/truncate";

import LoadingScreen from "../../components/layout/LoadingScreen";
import ScrollScreen from "../../components/layout/ScrollScreen";
import AdjustmentsPanel from "../../components/timesheets/AdjustmentsPanel";
import ApprovalBar from "../../components/timesheets/ApprovalBar";
import DayEntriesSheet from "../../components/timesheets/DayEntriesSheet";
import GridLegend from "../../components/timesheets/GridLegend";
import PayPeriodSheet from "../../components/timesheets/PayPeriodSheet";
import PeriodHero from "../../components/timesheets/PeriodHero";
import PeriodTotalsPanel from "../../components/timesheets/PeriodTotalsPanel";
import PeriodWarnings from "../../components/timesheets/PeriodWarnings";
import WeekGrid from "../../components/timesheets/WeekGrid";
import ChipChoice from "../../components/ui/ChipChoice";
import EmptyCard from "../../components/ui/EmptyCard";
import Incremental from "../../components/ui/Incremental";
import { useApiQuery } from "../../hooks/useApiQuery";
import { usePeriodDate } from "../../hooks/timesheets/usePeriodDate";
import { usePermission } from "../../hooks/useSession";
import { useTimesheetPrinting } from "../../hooks/timesheets/useTimesheetPrinting";
import { getApprovalLabel } from "../../utils/timesheets";

const TITLE = "Timesheets";
const PEOPLE_PER_PAGE = 25;

function getPageLabel(rows) {
  const [firstName, lastName] = [rows[0], rows.at(-1)].map(({ memberName }) =>
    truncate(memberName, { length: 12, omission: "…" }),
  );
  return `${firstName} – ${lastName}`;
}

function PeopleHours({ timesheet }) {
  const { from, to, flags } = timesheet;
  const [openDay, setOpenDay] = useState(null);
  const [chosenPageIndex, setPageIndex] = useState(0);
  const pages = useMemo(
    () => chunk(timesheet.rows, PEOPLE_PER_PAGE),
    [timesheet.rows],
  );
  const pageIndex = Math.min(chosenPageIndex, pages.length - 1);
  const rows = pages[pageIndex];
  return (
    <>
      <AdjustmentsPanel
        rows={timesheet.rows}
        flags={flags}
        onOpenDay={setOpenDay}
      />
      {pages.length > 1 && (
        <ChipChoice
          label="People"
          options={pages.map((page, value) => ({
            value,
            label: getPageLabel(page),
          }))}
          value={pageIndex}
          onChange={setPageIndex}
        />
      )}
      <GridLegend flags={flags} />
      <Incremental batchSize={1}>
        {rows[0].weeks.map((week, weekIndex) => (
          <WeekGrid
            key={week.from}
            rows={rows}
            weekIndex={weekIndex}
            flags={flags}
            onOpenDay={setOpenDay}
          />
        ))}
        <PeriodTotalsPanel range={{ from, to }} rows={rows} />
      </Incremental>
      {openDay && (
        <DayEntriesSheet
          {...openDay}
          isFrozen={timesheet.approved && containsDate(timesheet, openDay.date)}
          onClose={() => setOpenDay(null)}
        />
      )}
    </>
  );
}

function Timesheet({ timesheet, navigation, onChangeDate }) {
  const { from, to } = timesheet;
  const hasPeople = timesheet.rows.length > 0;
  const [isEditingPeriod, setIsEditingPeriod] = useState(false);
  const printAction = useTimesheetPrinting(
    { from, to },
    { label: "Print sheets", handlesShortcut: hasPeople },
  );
  const periodAction = usePermission("manageOrganization") && {
    label: "Pay period",
    icon: "calendar-outline",
    onPress: () => setIsEditingPeriod(true),
  };
  return (
    <ScrollScreen
      title={TITLE}
      isTopLevel
      actions={[periodAction, hasPeople && printAction]}
      primaryAction={{
        label: "Add hours",
        onPress: () => navigation.navigate("NewOtherHours"),
      }}
    >
      <PeriodHero
        period={timesheet}
        status={getApprovalLabel(timesheet)}
        figures={timesheet.payable}
        onChangeDate={onChangeDate}
      />
      <ApprovalBar timesheet={timesheet} />
      <PeriodWarnings timesheet={timesheet} onChangeDate={onChangeDate} />
      {hasPeople ? (
        <PeopleHours timesheet={timesheet} />
      ) : (
        <EmptyCard
          icon="time-outline"
          title="No hours in this period"
          message="Time logged on work orders appears here. Add yard time, training, standby and leave with the + button."
        />
      )}
      {isEditingPeriod && (
        <PayPeriodSheet onClose={() => setIsEditingPeriod(false)} />
      )}
    </ScrollScreen>
  );
}

export default function TimesheetsScreen({ navigation }) {
  const [date, setDate] = usePeriodDate();
  const query = useApiQuery(
    "getPayPeriod",
    { date },
    { placeholderData: keepPreviousData },
  );
  if (!query.data)
    return <LoadingScreen title={TITLE} isTopLevel query={query} />;
  return (
    <Timesheet
      timesheet={query.data}
      navigation={navigation}
      onChangeDate={setDate}
    />
  );
}
