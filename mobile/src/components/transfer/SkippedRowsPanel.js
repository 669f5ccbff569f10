import { useMemo } from "react";
import { formatCount } from "@townkeep/domain/format.js";
import groupBy from "lodash/groupBy";
import orderBy from "lodash/orderBy";

import Button from "../ui/Button";
import Panel from "../ui/Panel";
import Stack from "../ui/Stack";
import Typography from "../ui/Typography";

const MAX_SHOWN_REASONS = 5;

// Messages that differ only in a quoted value or a number give the same reason.
function getReasonKey({ message }) {
  return message.replace(/“[^”]*”|\d+/g, "");
}

function describeRows([{ row }, ...others]) {
  return others.length > 0
    ? `Row ${row} and ${formatCount(others.length, "other")} like it`
    : `Row ${row}`;
}

/** The commonest reasons among `problems`. `download` is the action that saves every skipped row. */
export default function SkippedRowsPanel({ problems, download }) {
  const groups = useMemo(
    () => orderBy(groupBy(problems, getReasonKey), "length", "desc"),
    [problems],
  );

  return (
    <Panel
      title={formatCount(problems.length, "skipped row")}
      icon="alert-circle-outline"
    >
      {groups.slice(0, MAX_SHOWN_REASONS).map((group) => (
        <Stack key={group[0].row} gap="none">
          <Typography variant="strong">{describeRows(group)}</Typography>
          <Typography variant="secondary">{group[0].message}</Typography>
        </Stack>
      ))}
      <Button
        label="Download skipped rows"
        icon="download-outline"
        variant="outlined"
        isBusy={download.isRunning}
        onPress={download.run}
      />
      <Typography variant="caption">
        The download has every skipped row with its reason. You can correct it
        and import it.
      </Typography>
    </Panel>
  );
}
