import {
  getFiscalYear,
  getFiscalYearRange,
} from "@townkeep/domain/fiscalYears.js";
import { useFieldArray, useFormState, useWatch } from "react-hook-form";

import { useFormat } from "../../hooks/useFormat";
import { useSession } from "../../hooks/useSession";
import { formatDateRange } from "../../utils/finance/reportFigures";
import Field from "../form/Field";
import FieldRow from "../form/FieldRow";
import TextField from "../form/TextField";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import Stack from "../ui/Stack";

/** Edits a work type's `budgets`, an array of `{ fiscalYear, amount }`. */
export default function BudgetsField({ control }) {
  const { fiscalYearStartMonth } = useSession().organization;
  const currentYear = getFiscalYear(
    useFormat().getToday(),
    fiscalYearStartMonth,
  );
  const currentRange = getFiscalYearRange(currentYear, fiscalYearStartMonth);
  const { fields, append, remove } = useFieldArray({
    control,
    name: "budgets",
  });
  const budgets = useWatch({ control, name: "budgets" });
  const error = useFormState({ control }).errors.budgets;

  function handleAdd() {
    const years = budgets.map(({ fiscalYear }) => Number(fiscalYear));
    let fiscalYear = currentYear;
    while (years.includes(fiscalYear)) fiscalYear += 1;
    append(
      { fiscalYear, amount: "" },
      { focusName: `budgets.${fields.length}.amount` },
    );
  }

  return (
    <Field
      label="Budgets"
      hint={`Fiscal year ${currentYear} is ${formatDateRange(currentRange)}.`}
      error={(error?.root ?? error)?.message}
    >
      <Stack gap="sm">
        {fields.map(({ id }, index) => (
          <FieldRow key={id} minWidth={140}>
            <TextField
              control={control}
              name={`budgets.${index}.fiscalYear`}
              label="Fiscal year"
              aria-label={`Fiscal year of budget ${index + 1}`}
              kind="integer"
            />
            <TextField
              control={control}
              name={`budgets.${index}.amount`}
              label="Amount"
              aria-label={`Amount of budget ${index + 1}`}
              kind="decimal"
              trailing={
                <IconButton
                  icon="trash-outline"
                  label={`Remove budget ${index + 1}`}
                  onPress={() => remove(index)}
                />
              }
            />
          </FieldRow>
        ))}
        <Button
          label="Add a budget"
          icon="add"
          variant="tinted"
          onPress={handleAdd}
        />
      </Stack>
    </Field>
  );
}
