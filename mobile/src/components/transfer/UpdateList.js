import { useState } from "react";
import { formatNumber } from "@townkeep/domain/format.js";
import { IMPORT_FIELDS } from "@townkeep/domain/importFields.js";
import truncate from "lodash/truncate";

import { useFormat } from "../../hooks/useFormat";
import Button from "../ui/Button";
import CheckboxRow from "../ui/CheckboxRow";
import InsetPanel from "../ui/InsetPanel";
import ListRow from "../ui/ListRow";
import Typography from "../ui/Typography";

const FIRST_UPDATE_COUNT = 5;
const PAGE_SIZE = 25;
const MAX_VALUE_LENGTH = 200;

function formatValue(value, { type, labels } = {}, format) {
  if (value === null || value === "") return "empty";
  if (type === "boolean") return value ? "Yes" : "No";
  if (type === "timestamp") return format.formatDateTime(value);
  return (
    labels?.[value] ??
    truncate(String(value), { length: MAX_VALUE_LENGTH, omission: "…" })
  );
}

/**
 * The first of `totalCount` changed records, old beside new. With `onToggle(row)` each has a
 * checkbox, which is ticked unless its row is among `untickedRows`.
 */
export default function UpdateList({
  kind,
  updates,
  totalCount,
  untickedRows,
  onToggle,
}) {
  const format = useFormat();
  const [shownCount, setShownCount] = useState(FIRST_UPDATE_COUNT);

  function renderUpdate({ row, name, changes }) {
    const heading = { overline: `Row ${row}`, title: name };
    return (
      <InsetPanel key={row}>
        {onToggle ? (
          <CheckboxRow
            {...heading}
            isChecked={!untickedRows.includes(row)}
            onChange={() => onToggle(row)}
          />
        ) : (
          <ListRow {...heading} />
        )}
        {changes.map(({ field, label, before, after }) => (
          <Typography key={field} variant="secondary">
            {`${label}: ${[before, after].map((value) => formatValue(value, IMPORT_FIELDS[kind][field], format)).join(" → ")}`}
          </Typography>
        ))}
      </InsetPanel>
    );
  }

  return (
    <>
      {updates.slice(0, shownCount).map(renderUpdate)}
      {updates.length > shownCount && (
        <Button
          label="Show more changes"
          variant="outlined"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      {totalCount > updates.length && (
        <Typography variant="caption">
          The first {formatNumber(updates.length)} of {formatNumber(totalCount)}{" "}
          can be shown.
        </Typography>
      )}
    </>
  );
}
