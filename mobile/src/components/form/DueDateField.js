import { addDays } from "@townkeep/domain/calendar.js";
import { useController } from "react-hook-form";

import { useFormat } from "../../hooks/useFormat";
import ChipChoice from "../ui/ChipChoice";
import Stack from "../ui/Stack";
import DateField from "./DateField";

const DAY_OFFSETS = { Today: 0, Tomorrow: 1, "In a week": 7 };

/** Edits `dueDate`, with the usual days one tap away. */
export default function DueDateField({ control, hint }) {
  const { field } = useController({ control, name: "dueDate" });
  const today = useFormat().getToday();
  return (
    <Stack gap="xs">
      <DateField
        control={control}
        name="dueDate"
        label="Due date"
        hint={!field.value && hint}
        isClearable
      />
      <ChipChoice
        label="Usual days"
        options={Object.entries(DAY_OFFSETS).map(([label, offset]) => ({
          label,
          value: addDays(today, offset),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Stack>
  );
}
