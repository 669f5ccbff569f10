import { createMemberSchema } from "@townkeep/domain/schemas/members.js";
import pick from "lodash/pick";

import { useRecordForm } from "../../hooks/forms/useRecordForm";
import { useSession } from "../../hooks/useSession";
import { useRuntime } from "../../services/RuntimeContext";
import { synchronize } from "../../store/backgroundSync";
import FormSheet from "../form/FormSheet";
import TextField from "../form/TextField";

const profileSchema = createMemberSchema.pick({ name: true, phone: true });

export default function ProfileSheet({ onClose }) {
  const runtime = useRuntime();
  const { member } = useSession();
  const form = useRecordForm({
    schema: profileSchema,
    record: member,
    defaultValues: pick(member, ["name", "phone"]),
    patch: runtime.api.patchMember,
    onSaved() {
      synchronize(runtime);
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title="Edit profile"
      icon="person"
      submitLabel="Save"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        kind="name"
        autoComplete="name"
      />
      <TextField
        control={form.control}
        name="phone"
        label="Phone"
        kind="phone"
        autoComplete="tel"
      />
    </FormSheet>
  );
}
