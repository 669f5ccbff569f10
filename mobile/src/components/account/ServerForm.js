import { createFieldError } from "@townkeep/domain/errors.js";
import { formatCount } from "@townkeep/domain/format.js";
import { z } from "zod/v3";

import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import { useSession } from "../../hooks/useSession";
import { useRuntime } from "../../services/RuntimeContext";
import { parseServerUrl } from "../../utils/links";
import TextField from "../form/TextField";
import AuthForm from "./AuthForm";

const serverSchema = z.object({
  address: z
    .string()
    .transform(parseServerUrl)
    .refine(Boolean, "Enter an address such as works.yourtown.gov."),
});

/** Sets the server that a phone talks to, after checking that it answers. */
export default function ServerForm({ initialAddress, onConnected }) {
  const { session, outbox, feedback } = useRuntime();
  const { serverUrl } = useSession();

  async function confirmChange(address) {
    if (!serverUrl || address === serverUrl) return true;
    const unsentCount = await outbox.countDeviceItems();
    const unsentWarning =
      unsentCount > 0
        ? ` ${formatCount(unsentCount, "unsent item")} on this phone will wait until you change back.`
        : "";
    return feedback.confirm({
      title: "Change server?",
      message: `This phone will use ${address} in place of ${serverUrl}.${unsentWarning}`,
      confirmLabel: "Change server",
    });
  }

  async function connectToServer({ address }) {
    if (!(await confirmChange(address))) return;
    await session.changeServer(address).catch((error) => {
      throw error.isNetworkError
        ? createFieldError(
            "address",
            "No Townkeep server answered there. Check the address and your signal.",
          )
        : error;
    });
    onConnected?.();
  }

  const form = useSchemaForm({
    schema: serverSchema,
    defaultValues: { address: initialAddress ?? "" },
    save: connectToServer,
  });
  return (
    <AuthForm form={form} submitLabel="Connect">
      <TextField
        control={form.control}
        name="address"
        label="Server address"
        kind="url"
        placeholder="works.yourtown.gov"
        onSubmitEditing={form.submit}
      />
    </AuthForm>
  );
}
