import { formatCount } from "@townkeep/domain/format.js";
import { IMPORT_FIELDS } from "@townkeep/domain/importFields.js";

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
  columns: { icon: "grid-outline", overline: "Columns" },
  defaults: { icon: "grid-outline", overline: "Columns" },
  values: { icon: "swap-horizontal-outline" },
  likelyMatches: { icon: "git-compare-outline", overline: "Likely matches" },
};

function getAnswerAppearance(kind, { option, fieldName }) {
  const { icon, overline } = ANSWER_APPEARANCE[option] ?? {};
  return { icon, overline: IMPORT_FIELDS[kind][fieldName]?.label ?? overline };
}

function isSameQuestion(first, second) {
  return (
    first.option === second?.option &&
    (["encoding", "epsg"].includes(first.option) ||
      first.message === second.message)
  );
}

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
  const { file, options, edits, preview } = flow;
  // A question that was asked again shows only its last answer.
  const answers = edits.filter(
    (edit, index) =>
      edit.question &&
      !isSameQuestion(edit.question, preview?.question) &&
      !edits
        .slice(index + 1)
        .some(({ question }) => isSameQuestion(edit.question, question)),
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
        {preview?.rememberedAnswers && (
          <ListRow
            icon="bookmark-outline"
            overline="Same headings as before"
            title="Your earlier answers apply"
            trailing={
              <Button
                label="Forget"
                aria-label="Forget the earlier answers"
                variant="link"
                onPress={() => flow.changeOptions({ forgetAnswers: true })}
              />
            }
          />
        )}
        {answers.map((answer) => (
          <ListRow
            key={edits.indexOf(answer)}
            {...getAnswerAppearance(options.kind, answer.question)}
            title={answer.label}
            trailing={
              <Button
                label="Change"
                aria-label={`Change answer: ${answer.label}`}
                variant="link"
                onPress={() => flow.clearAnswer(answer)}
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
