import { StyleSheet } from "react-native";
import { FLAG_LABELS } from "@townkeep/domain/timesheets/flags.js";
import { WORK_CODE } from "@townkeep/domain/timesheets/hourLines.js";
import compact from "lodash/compact";
import map from "lodash/map";

import { palette, tones } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { sizes, space } from "../../constants/spacing";
import { joinFacts } from "../../utils/text";
import { describeFigures, formatHours } from "../../utils/timesheets";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import Typography from "../ui/Typography";
import { CODE_ABBREVIATIONS, FLAG_APPEARANCE } from "./GridLegend";

/** The cell's lines, such as "8", "2 OT" and "4 V". Only regular hours have no `tone`. */
function listCellLines({ regularHours, overtimeHours, parts }) {
  const otherParts = parts.filter(
    ({ code, overtime }) => code !== WORK_CODE && !overtime,
  );
  return compact([
    regularHours > 0 && { text: formatHours(regularHours) },
    overtimeHours > 0 && {
      text: `${formatHours(overtimeHours)} OT`,
      tone: "orange",
    },
    ...otherParts.map(({ code, hours }) => ({
      text: `${formatHours(hours)} ${CODE_ABBREVIATIONS[code]}`,
      tone: "violet",
    })),
  ]);
}

/** One person's `day`, which is undefined when it has no hours. `label` names the person and date. */
export default function DayCell({ label, day, flagKind, onPress }) {
  const flag = FLAG_APPEARANCE[flagKind];
  const lines = day ? listCellLines(day) : [];
  // Voice control needs the visible text in the name, so abbreviations precede their long form.
  const abbreviations =
    lines.some(({ tone }) => tone) && map(lines, "text").join(", ");
  return (
    <Touchable
      aria-label={`${label}: ${joinFacts(abbreviations, describeFigures(day ?? {}), FLAG_LABELS[flagKind])}`}
      onPress={onPress}
      style={[styles.cell, flag && { backgroundColor: tones[flag.tone].fill }]}
      hoverStyle={styles.hovered}
    >
      {flag && <Icon name={flag.icon} size={12} tone={flag.tone} />}
      {lines.map(({ text, tone }) => (
        <Typography
          key={text}
          variant={tone ? "tabLabel" : "strong"}
          tone={tone}
          style={styles.line}
        >
          {text}
        </Typography>
      ))}
      {!day && <Typography variant="secondary">–</Typography>}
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
    // Separates flagged cells. A gap would narrow the touch target.
    borderWidth: 1,
    borderColor: palette.card,
  },
  hovered: { backgroundColor: palette.brandTint },
  line: { textAlign: "center" },
});
