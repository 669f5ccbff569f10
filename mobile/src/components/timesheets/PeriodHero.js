import { StyleSheet } from "react-native";
import { addDays } from "@townkeep/domain/calendar.js";
import {
  FIGURE_LABELS,
  getTotalHours,
} from "@townkeep/domain/timesheets/hourLines.js";
import { formatPeriod } from "@townkeep/domain/timesheets/payPeriods.js";

import { space } from "../../constants/spacing";
import { formatHours } from "../../utils/timesheets";
import HeroCard from "../ui/HeroCard";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import Typography from "../ui/Typography";

/** A pay period's dates and `figures`. Its arrows call `onChangeDate` with a day of the adjacent period. */
export default function PeriodHero({ period, status, figures, onChangeDate }) {
  const parts = [
    ...Object.entries(FIGURE_LABELS).map(([name, label]) => [
      label,
      figures[name],
    ]),
    ["Total", getTotalHours(figures)],
  ];
  return (
    <HeroCard style={styles.card}>
      <Row gap="xs" style={styles.half}>
        <IconButton
          icon="chevron-back"
          label="Previous period"
          variant="onNavy"
          onPress={() => onChangeDate(addDays(period.from, -1))}
        />
        <Stack gap="xs" grow>
          <Typography
            variant="overline"
            color="onNavyMuted"
            style={styles.centered}
          >
            {status}
          </Typography>
          <Typography
            variant="heading"
            color="onNavy"
            level={2}
            style={styles.centered}
          >
            {formatPeriod(period)}
          </Typography>
        </Stack>
        <IconButton
          icon="chevron-forward"
          label="Next period"
          variant="onNavy"
          onPress={() => onChangeDate(addDays(period.to, 1))}
        />
      </Row>
      <Row wrap style={[styles.half, styles.figures]}>
        {parts.map(([label, hours]) => (
          <Stack
            key={label}
            gap="none"
            role="group"
            aria-label={`${label} hours`}
          >
            <Typography
              variant="heading"
              color="onNavy"
              style={styles.centered}
            >
              {formatHours(hours)}
            </Typography>
            <Typography
              variant="caption"
              color="onNavyMuted"
              style={styles.centered}
            >
              {label}
            </Typography>
          </Stack>
        ))}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", padding: space.lg },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 340 },
  figures: { justifyContent: "space-around" },
  centered: { textAlign: "center" },
});
