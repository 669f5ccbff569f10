import { addDays } from "@townkeep/domain/calendar.js";
import { RECURRENCE_UNIT_LABELS } from "@townkeep/domain/enums.js";
import { formatCalendarDate } from "@townkeep/domain/format.js";
import {
  hasPeriodDatePassed,
  listDueDatesAfter,
  listPendingDueDates,
  UPCOMING_DATE_COUNT,
} from "@townkeep/domain/recurrence.js";
import { recurrenceSchema } from "@townkeep/domain/schemas/schedules.js";
import sortBy from "lodash/sortBy";
import xor from "lodash/xor";
import moment from "moment";
import { useController, useFormState, useWatch } from "react-hook-form";

import { useFormat } from "../../hooks/useFormat";
import { toOptions } from "../../utils/text";
import CheckboxField from "../form/CheckboxField";
import DateField from "../form/DateField";
import Field from "../form/Field";
import FieldRow from "../form/FieldRow";
import PickerField from "../form/PickerField";
import TextField from "../form/TextField";
import Banner from "../ui/Banner";
import Chip from "../ui/Chip";
import ChipRow from "../ui/ChipRow";
import InsetPanel from "../ui/InsetPanel";
import Panel from "../ui/Panel";
import Row from "../ui/Row";
import Tag from "../ui/Tag";
import Typography from "../ui/Typography";

const UNIT_OPTIONS = toOptions(RECURRENCE_UNIT_LABELS);

function MonthsField({ control }) {
  const { field, fieldState } = useController({ control, name: "months" });
  return (
    <Field label="Months" error={fieldState.error?.message}>
      <ChipRow role="group" aria-label="Months">
        <Chip
          role="checkbox"
          label="All year"
          isSelected={field.value.length === 0}
          onPress={() => field.onChange([])}
        />
        {moment.monthsShort().map((label, index) => (
          <Chip
            key={label}
            role="checkbox"
            label={label}
            isSelected={field.value.includes(index + 1)}
            onPress={() =>
              field.onChange(sortBy(xor(field.value, [index + 1])))
            }
          />
        ))}
      </ChipRow>
    </Field>
  );
}

function listPreviewDates(recurrence, lastDueDate, today) {
  if (lastDueDate === undefined) {
    return [
      ...(hasPeriodDatePassed(recurrence, today) ? [today] : []),
      ...listDueDatesAfter(recurrence, addDays(today, -1), UPCOMING_DATE_COUNT),
    ];
  }
  const currentDates = listPendingDueDates(
    { ...recurrence, lastDueDate, leadDays: 0 },
    today,
  );
  const latestDate = currentDates[0] ?? lastDueDate;
  return [
    ...currentDates,
    ...listDueDatesAfter(recurrence, latestDate, UPCOMING_DATE_COUNT),
  ];
}

function DueDatePreview({ control, lastDueDate }) {
  const today = useFormat().getToday();
  const [every, months, firstDueDate] = useWatch({
    control,
    name: ["every", "months", "firstDueDate"],
  });
  const recurrence = recurrenceSchema.safeParse({
    every,
    months,
    firstDueDate,
  }).data;

  const dueDates = recurrence
    ? listPreviewDates(recurrence, lastDueDate, today).slice(
        0,
        UPCOMING_DATE_COUNT,
      )
    : [];

  return (
    <InsetPanel role="group" aria-label="Next due dates">
      <Typography variant="overline">Next due dates</Typography>
      <Row gap="xs" wrap>
        {dueDates.map((date) => (
          <Tag key={date} label={formatCalendarDate(date)} tone="brand" />
        ))}
        {dueDates.length === 0 && (
          <Typography variant="secondary">None with these settings.</Typography>
        )}
      </Row>
    </InsetPanel>
  );
}

function DueDateFields({ control, lastDueDate }) {
  const today = useFormat().getToday();
  const { dirtyFields } = useFormState({ control });
  const hasNewDates =
    lastDueDate !== undefined &&
    Boolean(
      dirtyFields.every || dirtyFields.months || dirtyFields.firstDueDate,
    );
  return (
    <>
      <FieldRow minWidth={140}>
        <TextField
          control={control}
          name="every.count"
          label="Repeat every"
          kind="integer"
        />
        <PickerField
          control={control}
          name="every.unit"
          label="Unit"
          options={UNIT_OPTIONS}
        />
      </FieldRow>
      <FieldRow minWidth={200}>
        <DateField
          control={control}
          name="firstDueDate"
          label="First due date"
        />
        <TextField
          control={control}
          name="leadDays"
          label="Days ahead"
          kind="integer"
          hint="How early each work order is created."
        />
      </FieldRow>
      <MonthsField control={control} />
      <DueDatePreview
        control={control}
        lastDueDate={hasNewDates ? addDays(today, -1) : lastDueDate}
      />
      {hasNewDates && (
        <Banner message="Unfinished work orders move to the new dates. Save shows what will happen, and asks first." />
      )}
    </>
  );
}

/** `lastDueDate` is the latest date that needs no more work orders, or null. It is undefined for a new schedule. */
export default function RecurrenceFields({ control, lastDueDate }) {
  const onDemand = useWatch({ control, name: "onDemand" });
  return (
    <Panel title="When">
      <CheckboxField
        control={control}
        name="onDemand"
        label="Only when needed"
        hint="For work such as plowing. Run now creates its work orders."
      />
      {!onDemand && (
        <DueDateFields control={control} lastDueDate={lastDueDate} />
      )}
    </Panel>
  );
}
