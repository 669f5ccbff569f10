import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { addDays } from "@townkeep/domain/calendar.js";
import { FLAG_LABELS } from "@townkeep/domain/timesheets/flags.js";
import { FIGURE_LABELS } from "@townkeep/domain/timesheets/hourLines.js";
import {
  doRangesOverlap,
  formatDay,
  formatPeriod,
  listDates,
} from "@townkeep/domain/timesheets/payPeriods.js";
import groupBy from "lodash/groupBy";
import partition from "lodash/partition";

import { palette } from "../../constants/colors";
import { sizes, space } from "../../constants/spacing";
import { describeFigures, formatHours } from "../../utils/timesheets";
import Card from "../ui/Card";
import Incremental from "../ui/Incremental";
import Tag from "../ui/Tag";
import Typography from "../ui/Typography";
import DayCell from "./DayCell";
import { FLAG_APPEARANCE } from "./GridLegend";

/** With `isOneLine`, `heading`, the days in `children` and `subtotals` stand side by side. */
function GridLine({
  isOneLine,
  heading,
  subtotals,
  subtotalVariant,
  style,
  children,
}) {
  return (
    <View style={[isOneLine && styles.wideLine, style]}>
      <View style={[styles.heading, isOneLine && styles.wideHeading]}>
        {heading}
      </View>
      <View style={[styles.days, isOneLine && styles.wideDays]}>
        {children}
      </View>
      {isOneLine &&
        subtotals.map((text, index) => (
          <Typography
            key={index}
            variant={subtotalVariant}
            style={styles.subtotal}
          >
            {text}
          </Typography>
        ))}
    </View>
  );
}

function MemberLine({ row, weekIndex, columns, flags, isOneLine, onOpenDay }) {
  const week = row.weeks[weekIndex];
  const [weekFlags, dayFlags] = partition(flags, { kind: "no_overtime" });
  const lacksOvertime = weekFlags.some(({ date }) =>
    doRangesOverlap(week, { from: date, to: addDays(date, 6) }),
  );
  const heading = (
    <>
      <Typography variant="strong">{row.memberName}</Typography>
      {!row.active && <Tag label="Deactivated" />}
      {!isOneLine && (
        <Typography variant="caption">{describeFigures(week)}</Typography>
      )}
      {lacksOvertime && (
        <Tag label={FLAG_LABELS.no_overtime} {...FLAG_APPEARANCE.no_overtime} />
      )}
    </>
  );
  return (
    <GridLine
      isOneLine={isOneLine}
      heading={heading}
      subtotals={Object.keys(FIGURE_LABELS).map((name) =>
        formatHours(week[name]),
      )}
      subtotalVariant="strong"
      style={styles.memberLine}
    >
      {columns.map(({ date, label }) => (
        <DayCell
          key={date}
          label={`${row.memberName}, ${label}`}
          day={row.days.find((day) => day.date === date)}
          flagKind={dayFlags.find((flag) => flag.date === date)?.kind}
          onPress={() => onOpenDay({ row, date })}
        />
      ))}
    </GridLine>
  );
}

/** People by day for one of the `rows`' weeks, with its subtotals. A cell calls `onOpenDay({ row, date })`. */
export default memo(function WeekGrid({ rows, weekIndex, flags, onOpenDay }) {
  const isOneLine = useWindowDimensions().width >= sizes.content;
  const week = rows[0].weeks[weekIndex];
  const columns = listDates(week).map((date) => ({
    date,
    label: formatDay(date),
  }));
  const flagsByMemberId = groupBy(flags, "memberId");
  return (
    <Card style={[styles.card, !isOneLine && styles.narrowCard]}>
      <GridLine
        isOneLine={isOneLine}
        heading={
          <Typography variant="panelTitle" level={2}>
            {formatPeriod(week)}
          </Typography>
        }
        subtotals={Object.values(FIGURE_LABELS)}
        subtotalVariant="caption"
      >
        {columns.map(({ date }) => (
          <Typography key={date} variant="caption" style={styles.dayHeading}>
            {formatDay(date, "ddd[\n]D")}
          </Typography>
        ))}
      </GridLine>
      <Incremental initialCount={isOneLine ? 8 : 4}>
        {rows.map((row) => (
          <MemberLine
            key={row.memberId}
            row={row}
            weekIndex={weekIndex}
            columns={columns}
            flags={flagsByMemberId[row.memberId]}
            isOneLine={isOneLine}
            onOpenDay={onOpenDay}
          />
        ))}
      </Incremental>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.xs },
  narrowCard: { paddingHorizontal: space.xs },
  wideLine: { flexDirection: "row", alignItems: "center" },
  memberLine: {
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  wideHeading: { width: 220, paddingLeft: 0 },
  days: { flexDirection: "row" },
  wideDays: { flex: 1, gap: space.xs },
  dayHeading: { flex: 1, textAlign: "center" },
  subtotal: { width: 68, textAlign: "right" },
});
