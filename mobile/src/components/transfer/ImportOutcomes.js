import { formatNumber } from "@townkeep/domain/format.js";
import chunk from "lodash/chunk";

import { useIsWide } from "../../hooks/useIsWide";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import StatTile from "../ui/StatTile";
import Tag from "../ui/Tag";

const OUTCOME_APPEARANCE = {
  created: { label: "New", tone: "green" },
  updated: { label: "Updated", tone: "blue" },
  unchanged: { label: "Unchanged", tone: "grey" },
  skipped: { label: "Skipped", tone: "amber" },
};

export function OutcomeTag({ outcome }) {
  return <Tag {...OUTCOME_APPEARANCE[outcome]} />;
}

/** The four counts of a preview or a finished import. */
export function OutcomeTiles({ counts }) {
  const tileRows = chunk(Object.keys(OUTCOME_APPEARANCE), useIsWide() ? 4 : 2);
  return (
    <Stack role="group" aria-label="Rows by outcome" aria-live="polite">
      {tileRows.map((outcomes) => (
        <Row key={outcomes[0]} gap="md">
          {outcomes.map((outcome) => (
            <Stack key={outcome} grow>
              <StatTile
                value={formatNumber(counts[outcome])}
                {...OUTCOME_APPEARANCE[outcome]}
              />
            </Stack>
          ))}
        </Row>
      ))}
    </Stack>
  );
}
