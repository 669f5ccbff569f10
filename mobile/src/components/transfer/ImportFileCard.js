import { formatCount } from "@townkeep/domain/format.js";

import { joinFacts } from "../../utils/text";
import Field from "../form/Field";
import Button from "../ui/Button";
import Card from "../ui/Card";
import ChipChoice from "../ui/ChipChoice";
import ListRow from "../ui/ListRow";
import Stack from "../ui/Stack";

const ANSWER_APPEARANCE = {
  encoding: { icon: "language-outline", overline: "Saved by" },
  epsg: { icon: "globe-outline", overline: "Map grid" },
  dateOrder: { icon: "calendar-outline", overline: "Dates" },
  columns: {
    icon: "grid-outline",
    overline: "Columns",
  },
};

function describeFile({ preview, isPreviewing, hasOutcome }) {
  if (isPreviewing) return "Checking the file…";
  if (!hasOutcome) return undefined;
  const { created, updated, unchanged, skipped, coordinateSystem } = preview;
  return joinFacts(
    formatCount(created + updated + unchanged + skipped, "row"),
    coordinateSystem,
  );
}

/** The chosen file of `flow` (from useImportFlow), its sheet, and the answers given about it. */
export default function ImportFileCard({ flow }) {
  const { file, options, answers, preview } = flow;
  const settledOptions = Object.keys(answers).filter(
    (option) => option !== preview?.question?.option,
  );

  return (
    <Card>
      <Stack>
        <ListRow
          icon="document-text-outline"
          title={file.name}
          subtitle={describeFile(flow)}
          trailing={
            <Button
              label="Change"
              aria-label="Change file"
              variant="link"
              onPress={flow.pickFile.run}
            />
          }
        />
        {settledOptions.map((option) => (
          <ListRow
            key={option}
            {...ANSWER_APPEARANCE[option]}
            title={answers[option].label}
            trailing={
              <Button
                label="Change"
                aria-label={`Change answer: ${answers[option].label}`}
                variant="link"
                onPress={() => flow.clearAnswer(option)}
              />
            }
          />
        ))}
        {preview?.sheets?.length > 1 && (
          <Field label="Sheet">
            <ChipChoice
              label="Sheet"
              options={preview.sheets.map((name) => ({
                value: name,
                label: name,
              }))}
              value={options.sheet ?? preview.sheet}
              onChange={flow.changeSheet}
            />
          </Field>
        )}
      </Stack>
    </Card>
  );
}
