import { epsgAnswerSchema } from "@townkeep/domain/schemas/imports.js";

import { useSchemaForm } from "../../hooks/useSchemaForm";
import SubmitButton from "../form/SubmitButton";
import TextField from "../form/TextField";
import Button from "../ui/Button";
import Panel from "../ui/Panel";
import Row from "../ui/Row";
import Typography from "../ui/Typography";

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

/** Asks what the file leaves open. `onAnswer` receives a choice, `{ label, options }`. */
export default function ImportQuestionPanel({ question, onAnswer }) {
  const { option, message, choices } = question;
  // Neither order of day and month is the likelier one, so neither is suggested.
  const suggestedChoice = option === "dateOrder" ? undefined : choices[0];

  return (
    <Panel title="One question about this file" icon="help-circle-outline">
      <Typography role="alert">{message}</Typography>
      {option === "epsg" && <EpsgForm onAnswer={onAnswer} />}
      {option === "columns" && choices.length === 0 && (
        <Typography variant="secondary">Choose it under Columns.</Typography>
      )}
      {choices.length > 0 && (
        <Row wrap>
          {choices.map((choice) => (
            <Button
              key={choice.label}
              label={choice.label}
              variant={choice === suggestedChoice ? "primary" : "outlined"}
              onPress={() => onAnswer(choice)}
            />
          ))}
        </Row>
      )}
    </Panel>
  );
}
