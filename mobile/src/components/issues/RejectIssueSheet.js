import { formatCount } from "@townkeep/domain/format.js";
import { rejectIssueSchema } from "@townkeep/domain/schemas/issues.js";
import { OUTCOME_MAIL_DELAY_MINUTES } from "@townkeep/domain/triage.js";
import sortBy from "lodash/sortBy";

import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import { useSession } from "../../hooks/useSession";
import FormSheet from "../form/FormSheet";
import TextField from "../form/TextField";
import Chip from "../ui/Chip";
import ChipRow from "../ui/ChipRow";

const COMMON_REASONS = [
  "This is on private property.",
  "Another agency looks after this.",
  "We found no problem on site.",
];

export default function RejectIssueSheet({ issueIds, onReject, onClose }) {
  const { organization } = useSession();
  const form = useSchemaForm({
    schema: rejectIssueSchema,
    defaultValues: { reason: "" },
    save: ({ reason }) => onReject(reason),
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      subjectId={sortBy(issueIds).join()}
      title={`Reject ${formatCount(issueIds.length, "report")}`}
      submitLabel="Reject"
      submitVariant="danger"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        kind="multiline"
        hint={
          organization.notifyReporters
            ? `Residents see this reason. Those who left an e-mail address are sent it after ${OUTCOME_MAIL_DELAY_MINUTES} minutes, unless you undo.`
            : "Residents see this reason."
        }
      />
      <ChipRow>
        {COMMON_REASONS.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            onPress={() =>
              form.setValue("reason", reason, { shouldValidate: true })
            }
          />
        ))}
      </ChipRow>
    </FormSheet>
  );
}
