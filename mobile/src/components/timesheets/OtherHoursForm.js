import { ApiError, createFieldError } from "@townkeep/domain/errors.js";
import {
  listFormDates,
  otherHoursFormSchema,
} from "@townkeep/domain/schemas/timesheets.js";
import { FULL_DAY_HOURS } from "@townkeep/domain/timesheets/flags.js";
import { OTHER_HOURS_LABELS } from "@townkeep/domain/timesheets/hourLines.js";
import pick from "lodash/pick";
import { useWatch } from "react-hook-form";

import { useAssertUnchanged } from "../../hooks/forms/useAssertUnchanged";
import { useConflictForm } from "../../hooks/forms/useConflictForm";
import { useFormat } from "../../hooks/useFormat";
import { useIsApproved } from "../../hooks/timesheets/useOwnHours";
import { usePickList } from "../../hooks/usePickList";
import { usePermission, useSession } from "../../hooks/useSession";
import { useRuntime } from "../../services/RuntimeContext";
import { getChangedFields } from "../../utils/edits/getChangedFields";
import {
  OTHER_HOURS_FIELD_NAMES,
  queueOtherHours,
  queueOtherHoursDeletion,
  queueOtherHoursEdit,
} from "../../utils/otherHours";
import { toOptions } from "../../utils/text";
import { formatHours } from "../../utils/timesheets";
import CheckboxField from "../form/CheckboxField";
import ChoiceField from "../form/ChoiceField";
import DateField from "../form/DateField";
import FieldRow from "../form/FieldRow";
import MembersField from "../form/MembersField";
import TextField from "../form/TextField";
import FormScreen from "../layout/FormScreen";
import DeleteRecordButton from "../records/DeleteRecordButton";
import Banner from "../ui/Banner";
import Chip from "../ui/Chip";
import Typography from "../ui/Typography";
import ApprovedHoursBanner from "./ApprovedHoursBanner";

const CODE_OPTIONS = toOptions(OTHER_HOURS_LABELS);

function PeopleField({ form, staff }) {
  const workerIds = staff
    .filter(({ active, role }) => active && role === "field")
    .map(({ id }) => id);
  const selectWorkers = () =>
    form.setValue("memberIds", workerIds, {
      shouldDirty: true,
      shouldValidate: true,
    });
  return (
    <MembersField
      control={form.control}
      name="memberIds"
      label="Whose hours"
      leadingChips={
        workerIds.length > 1 && (
          <Chip
            label="All field workers"
            icon="people-outline"
            onPress={selectWorkers}
          />
        )
      }
    />
  );
}

function SaveSummary({ control }) {
  const { data: values } = otherHoursFormSchema.safeParse(
    useWatch({ control }),
  );
  if (!values) return null;
  const dayCount = listFormDates(values).length;
  const memberCount = values.memberIds.length;
  if (dayCount * memberCount <= 1) return null;
  const daysText = dayCount > 1 ? ` a day on ${dayCount} days` : "";
  const peopleText =
    memberCount > 1 ? `, for each of ${memberCount} people` : "";
  return (
    <Typography variant="secondary">
      {`${formatHours(values.hours)} h${daysText}${peopleText}`}
    </Typography>
  );
}

/** Corrects `record`, or enters new hours, starting from the optional `memberId` and `date`. */
export default function OtherHoursForm({
  title,
  record,
  memberId,
  date,
  onDone,
}) {
  const runtime = useRuntime();
  const { member } = useSession();
  const { getToday } = useFormat();
  const isOffice = usePermission("manageTimesheets");
  const staff = usePickList("members", { enabled: isOffice }).items;
  const firstMemberId = isOffice ? (record?.memberId ?? memberId) : member.id;
  const assertUnchanged = useAssertUnchanged("otherHours");
  const isApproved = useIsApproved(record?.id);

  async function save(values, original) {
    if (isApproved)
      throw new ApiError("period_locked", {
        message: "Not saved. Ask the office to make this correction.",
      });
    if (original) {
      await assertUnchanged(
        original,
        getChangedFields(original, pick(values, OTHER_HOURS_FIELD_NAMES)),
      );
      return queueOtherHoursEdit(runtime, original, values);
    }
    if (listFormDates(values).length === 0)
      throw createFieldError(
        "includesWeekends",
        "These days are a weekend. Tick this to include them.",
      );
    const members = values.memberIds.map(
      (id) => staff.find((candidate) => candidate.id === id) ?? { id },
    );
    return queueOtherHours(runtime, members, values);
  }

  const form = useConflictForm({
    record,
    schema: otherHoursFormSchema,
    defaultValues: {
      memberIds: firstMemberId ? [firstMemberId] : [],
      code: "",
      date: date ?? getToday(),
      to: "",
      includesWeekends: false,
      hours: FULL_DAY_HOURS,
      overtime: false,
      note: "",
      ...pick(record, OTHER_HOURS_FIELD_NAMES),
    },
    save,
    onSaved() {
      runtime.feedback.showToast("Hours saved.");
      onDone();
    },
  });
  const { control } = form;
  const hasLastDay = Boolean(useWatch({ control, name: "to" }));

  return (
    <FormScreen
      title={title}
      form={form}
      summary={<SaveSummary control={control} />}
    >
      {record?.syncError ? (
        <Banner tone="red" message={record.syncError} />
      ) : (
        record && <ApprovedHoursBanner id={record.id} />
      )}
      {isOffice && record && (
        <Typography variant="title">
          {record.memberName ?? record.summary.memberName}
        </Typography>
      )}
      {isOffice && !record && <PeopleField form={form} staff={staff} />}
      <ChoiceField
        control={control}
        name="code"
        label="Kind of hours"
        options={CODE_OPTIONS}
      />
      <FieldRow>
        <DateField control={control} name="date" label="Date" />
        {!record && (
          <DateField
            control={control}
            name="to"
            label="Last day"
            hint="Only for more than one day."
            isClearable
          />
        )}
      </FieldRow>
      {hasLastDay && (
        <CheckboxField
          control={control}
          name="includesWeekends"
          label="Include Saturdays and Sundays"
        />
      )}
      <TextField
        control={control}
        name="hours"
        label={hasLastDay ? "Hours each day" : "Hours"}
        kind="decimal"
      />
      <CheckboxField control={control} name="overtime" label="Overtime" />
      <TextField control={control} name="note" label="Note" />
      {record && !isApproved && (
        <DeleteRecordButton
          form={form}
          noun="entry"
          message="Its hours are taken off the timesheet."
          onDelete={() => queueOtherHoursDeletion(runtime, record)}
          onDeleted={onDone}
        />
      )}
    </FormScreen>
  );
}
