import { FLAG_LABELS } from "@townkeep/domain/timesheets/flags.js";
import { OTHER_HOURS_LABELS } from "@townkeep/domain/timesheets/hourLines.js";
import countBy from "lodash/countBy";

import { joinFacts } from "../../utils/text";
import Row from "../ui/Row";
import Tag from "../ui/Tag";
import Typography from "../ui/Typography";

export const FLAG_APPEARANCE = {
  overlap: { icon: "copy-outline", tone: "red" },
  short_day: { icon: "hourglass-outline", tone: "amber" },
  no_overtime: { icon: "trending-up", tone: "orange" },
};

export const CODE_ABBREVIATIONS = {
  yard: "Y",
  training: "T",
  standby: "SB",
  vacation: "V",
  sick: "S",
  holiday: "H",
};

const CODE_KEY = joinFacts(
  "OT overtime",
  ...Object.entries(CODE_ABBREVIATIONS).map(
    ([code, abbreviation]) =>
      `${abbreviation}\u00a0${OTHER_HOURS_LABELS[code].toLowerCase()}`,
  ),
);

/** Counts the `flags` by kind, and explains the grid's abbreviations. */
export default function GridLegend({ flags }) {
  const counts = countBy(flags, "kind");
  return (
    <Row wrap>
      {Object.keys(FLAG_LABELS)
        .filter((kind) => counts[kind])
        .map((kind) => (
          <Tag
            key={kind}
            label={`${FLAG_LABELS[kind]}: ${counts[kind]}`}
            {...FLAG_APPEARANCE[kind]}
          />
        ))}
      <Typography variant="caption">{CODE_KEY}</Typography>
    </Row>
  );
}
