import { endScheduleSchema } from "@townkeep/domain/schemas/schedules.js";

import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import { useRuntime } from "../../services/RuntimeContext";
import CheckboxField from "../form/CheckboxField";
import FormSheet from "../form/FormSheet";
import Typography from "../ui/Typography";

export default function EndScheduleSheet({ schedule, onClose }) {
  const { api } = useRuntime();
  const form = useSchemaForm({
    schema: endScheduleSchema,
    defaultValues: { cancelUnstartedOrders: false },
    save: (options) => api.endSchedule(schedule.id, options),
    onSaved: onClose,
  });
  return (
    <FormSheet
      title="End this schedule?"
      form={form}
      submitLabel="End for good"
      submitVariant="danger"
      cancelLabel="Go back"
      onClose={onClose}
    >
      <Typography color="textSecondary">
        It creates no more work orders, and keeps its history. To stop it only
        for a while, edit it and choose Paused.
      </Typography>
      {schedule.round && (
        <CheckboxField
          control={form.control}
          name="cancelUnstartedOrders"
          label="Cancel its work orders that nobody has started"
        />
      )}
    </FormSheet>
  );
}
