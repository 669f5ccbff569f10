import { useState } from "react";
import { formatCount } from "@townkeep/domain/format.js";

import Field from "../form/Field";
import Button from "../ui/Button";
import ChipChoice from "../ui/ChipChoice";
import Row from "../ui/Row";
import { listValueChoices } from "./valueChoices";

/** Asks what each of `entries`, the values that `field` does not know, stands for. */
export default function UnknownValuesForm({
  fieldName,
  field,
  entries,
  onAnswer,
}) {
  const [results, setResults] = useState(
    entries.map(({ suggestion }) => suggestion),
  );
  const [showsErrors, setShowsErrors] = useState(false);
  const choices = listValueChoices(field);

  function handleSubmit() {
    setShowsErrors(true);
    if (results.includes(undefined)) return;
    const answers = Object.fromEntries(
      entries.map(({ value }, index) => [value, results[index]]),
    );
    onAnswer({
      label: `${formatCount(entries.length, "value")} explained`,
      options: { values: { [fieldName]: answers } },
    });
  }

  return (
    <>
      {entries.map(({ value, count }, index) => (
        <Field
          key={value}
          label={`${value} · ${formatCount(count, "row")}`}
          error={
            showsErrors && results[index] === undefined
              ? "Choose what this means."
              : undefined
          }
        >
          <ChipChoice
            label={value}
            options={choices}
            value={results[index]}
            onChange={(chosen) =>
              setResults(
                results.map((result, other) =>
                  other === index ? chosen : result,
                ),
              )
            }
          />
        </Field>
      ))}
      <Row>
        <Button label="Use these meanings" onPress={handleSubmit} />
      </Row>
    </>
  );
}
