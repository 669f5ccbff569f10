import { IMPORT_FIELDS } from "@townkeep/domain/importFields.js";
import { epsgAnswerSchema } from "@townkeep/domain/schemas/imports.js";

import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import SubmitButton from "../form/SubmitButton";
import TextField from "../form/TextField";
import Button from "../ui/Button";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";
import Row from "../ui/Row";
import Typography from "../ui/Typography";
import AssetDefaultsFields from "./AssetDefaultsFields";
import LikelyMatchesForm from "./LikelyMatchesForm";
import UnknownValuesForm from "./UnknownValuesForm";
import UpdateList from "./UpdateList";

function EpsgForm({ onAnswer }) {
  const form = useSchemaForm({
    schema: epsgAnswerSchema,
    defaultValues: { epsg: "" },
    save: ({ epsg }) => onAnswer({ label: `EPSG ${epsg}`, options: { epsg } }),
  });
  return (
    <>
      <TextField
        control={form.control}
        name="epsg"
        label="EPSG code"
        hint="For example, 27700 is the British National Grid and 3857 is Web Mercator."
        inputMode="numeric"
        onSubmitEditing={form.submit}
      />
      <Row>
        <SubmitButton form={form} label="Convert positions" />
      </Row>
    </>
  );
}

function ChoiceList({ question: { option, choices }, onAnswer }) {
  const buttonChoices = choices.filter(({ example }) => !example);
  // Only an encoding has an answer that is much likelier than the others.
  const suggestedChoice = option === "encoding" ? choices[0] : undefined;
  return (
    <>
      {choices
        .filter(({ example }) => example)
        .map((choice) => (
          <ListRow
            key={choice.label}
            icon="grid-outline"
            title={choice.label}
            subtitle={`First value: ${choice.example}`}
            onPress={() => onAnswer(choice)}
          />
        ))}
      {buttonChoices.length > 0 && (
        <Row wrap>
          {buttonChoices.map((choice) => (
            <Button
              key={choice.label}
              label={choice.label}
              variant={choice === suggestedChoice ? "primary" : "outlined"}
              onPress={() => onAnswer(choice)}
            />
          ))}
        </Row>
      )}
    </>
  );
}

/** Asks what the file of `flow` (from useImportFlow) leaves open. An answer is `{ label, options }`. */
export default function ImportQuestionPanel({ flow }) {
  const { options, answerQuestion: onAnswer } = flow;
  const { kind } = options;
  const { question } = flow.preview;
  const { option, message, choices, fieldName, updates } = question;

  return (
    <Panel title="A question about this file" icon="help-circle-outline">
      <Typography role="alert">{message}</Typography>
      {option === "epsg" && <EpsgForm onAnswer={onAnswer} />}
      {option === "values" && (
        <UnknownValuesForm
          key={message}
          fieldName={fieldName}
          field={IMPORT_FIELDS[kind][fieldName]}
          entries={question.values}
          onAnswer={onAnswer}
        />
      )}
      {option === "columns" && choices.length === 0 && (
        <Typography variant="secondary">Choose it under Columns.</Typography>
      )}
      {option === "columns" && updates && (
        <UpdateList kind={kind} updates={updates} />
      )}
      {kind === "assets" && (option === "defaults" || fieldName === "name") && (
        <AssetDefaultsFields
          defaults={options.defaults}
          onChange={flow.changeOptions}
        />
      )}
      {option === "likelyMatches" ? (
        <LikelyMatchesForm
          kind={kind}
          question={question}
          onAnswer={onAnswer}
        />
      ) : (
        <ChoiceList question={question} onAnswer={onAnswer} />
      )}
    </Panel>
  );
}
