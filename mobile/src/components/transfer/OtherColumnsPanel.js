import { useState } from "react";
import { FIELD_KIND_LABELS } from "@townkeep/domain/assetClasses.js";
import { formatCount } from "@townkeep/domain/format.js";
import { containsSearchText } from "@townkeep/domain/searchText.js";
import xor from "lodash/xor";

import { toOptions } from "../../utils/text";
import Field from "../form/Field";
import Button from "../ui/Button";
import ChipChoice from "../ui/ChipChoice";
import OptionSheet from "../ui/OptionSheet";
import Panel from "../ui/Panel";
import Stack from "../ui/Stack";
import Typography from "../ui/Typography";
import { describeColumn } from "./ColumnPickerSheet";
import { IMPORT_KINDS } from "./importKinds";

function KeptColumnsSheet({
  title,
  columns,
  initialHeadings,
  onSave,
  onClose,
}) {
  const [searchText, setSearchText] = useState("");
  const [headings, setHeadings] = useState(initialHeadings);
  const items = columns
    .filter(({ heading }) => containsSearchText(heading, searchText))
    .map((column) => ({ ...column, id: column.heading }));

  function handleSave() {
    onClose();
    onSave(headings);
  }

  return (
    <OptionSheet
      title={title}
      list={{ query: { data: columns }, items }}
      searchText={searchText}
      onSearch={setSearchText}
      describeItem={describeColumn}
      selectedIds={headings}
      onSelect={({ heading }) => setHeadings(xor(headings, [heading]))}
      onClose={onClose}
      footer={
        <>
          <Button
            label="Tick all"
            variant="outlined"
            grow
            onPress={() => setHeadings(columns.map(({ heading }) => heading))}
          />
          <Button
            label={`Keep ${formatCount(headings.length, "column")}`}
            grow
            onPress={handleSave}
          />
        </>
      }
    />
  );
}

function HeadingList({ title, headings }) {
  if (headings.length === 0) return null;
  return (
    <Stack gap="none">
      <Typography variant="strong">{title}</Typography>
      <Typography variant="secondary">{headings.join(" · ")}</Typography>
    </Stack>
  );
}

/** The columns that fill no field: those that will not be stored, and those that are kept. */
export default function OtherColumnsPanel({ kind, preview, onChange }) {
  const { fileColumns, unusedColumns, keptColumns } = preview;
  const { keptPlace } = IMPORT_KINDS[kind];
  const [isChoosing, setIsChoosing] = useState(false);
  const keptHeadings = keptColumns.map(({ heading }) => heading);
  const otherColumns = fileColumns.filter(({ heading }) =>
    [...unusedColumns, ...keptHeadings].includes(heading),
  );
  if (otherColumns.length === 0) return null;

  return (
    <Panel title="Other columns" icon="file-tray-outline">
      <HeadingList
        title={`${formatCount(unusedColumns.length, "column")} will not be stored`}
        headings={unusedColumns}
      />
      <HeadingList title={`Kept ${keptPlace}`} headings={keptHeadings} />
      {keptPlace && (
        <Button
          label="Choose columns to keep"
          icon="checkbox-outline"
          variant="outlined"
          onPress={() => setIsChoosing(true)}
        />
      )}
      {keptColumns
        .filter(({ isNew }) => isNew)
        .map(({ heading, kind: fieldKind }) => (
          <Field key={heading} label={heading}>
            <ChipChoice
              label={`Kind of field for ${heading}`}
              options={toOptions(FIELD_KIND_LABELS)}
              value={fieldKind}
              onChange={(value) =>
                onChange({ fieldKinds: { [heading]: value } })
              }
            />
          </Field>
        ))}
      {isChoosing && (
        <KeptColumnsSheet
          title={`Keep ${keptPlace}`}
          columns={otherColumns}
          initialHeadings={keptHeadings}
          onSave={(keepColumns) => onChange({ keepColumns })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Panel>
  );
}
