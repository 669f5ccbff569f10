import { StyleSheet } from "react-native";
import { FLAG_LABELS } from "@townkeep/domain/timesheets/flags.js";
import { WORK_CODE } from "@townkeep/domain/timesheets/hourLines.js";

import { palette, tones } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { sizes, space } from "../../constants/spacing";
import { joinFacts } from "../../utils/text";
import { describeFigures, formatHours } from "../../utils/timesheets";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import Typography from "../ui/Typography";
import { CODE_ABBREVIATIONS, FLAG_APPEARANCE } from "./GridLegend";

function DayFigures({ day: { regularHours, overtimeHours, parts } }) {
  const otherParts = parts.filter(
    ({ code, overtime }) => code !== WORK_CODE && !overtime,
  );
  return (
    <>
      {regularHours > 0 && (
        <Typography variant="strong">{formatHours(regularHours)}</Typography>
      )}
      {overtimeHours > 0 && (
        <Typography variant="tabLabel" tone="orange" style={styles.part}>
          {formatHours(overtimeHours)} OT
        </Typography>
      )}
      {otherParts.map(({ code, hours }) => (
        <Typography
          key={code}
          variant="tabLabel"
          tone="violet"
          style={styles.part}
        >
          {formatHours(hours)} {CODE_ABBREVIATIONS[code]}
        </Typography>
      ))}
    </>
  );
}

/** One person's `day`, which is undefined when it has no hours. `label` names the person and date. */
export default function DayCell({ label, day, flagKind, onPress }) {
  const flag = FLAG_APPEARANCE[flagKind];
  return (
    <Touchable
      aria-label={`${label}: ${joinFacts(describeFigures(day ?? {}), FLAG_LABELS[flagKind])}`}
      onPress={onPress}
      style={[styles.cell, flag && { backgroundColor: tones[flag.tone].fill }]}
      hoverStyle={styles.hovered}
    >
      {flag && <Icon name={flag.icon} size={12} tone={flag.tone} />}
      {day ? (
        <DayFigures day={day} />
      ) : (
        <Typography variant="secondary">–</Typography>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: space.xs,
    borderRadius: corners.tag,
  },
  hovered: { backgroundColor: palette.brandTint },
  part: { textAlign: "center" },
});
