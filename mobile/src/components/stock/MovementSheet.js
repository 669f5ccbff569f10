import { createStockMovementSchema } from "@townkeep/domain/schemas/stock.js";
import { assertPastMovement } from "@townkeep/domain/stock.js";

import { useCreateOnceForm } from "../../hooks/forms/useCreateOnceForm";
import { useRuntime } from "../../services/RuntimeContext";
import FormSheet from "../form/FormSheet";
import TextField from "../form/TextField";
import TimestampField from "../form/TimestampField";

export const MOVEMENT_APPEARANCE = {
  delivery: { icon: "download-outline", tone: "green" },
  count: { icon: "calculator-outline", tone: "blue" },
  use: { icon: "construct-outline", tone: "amber" },
};

const WORDING = {
  delivery: { participle: "delivered", hint: "What arrived." },
  count: {
    participle: "counted",
    hint: "All that is in the yard. It replaces the figure on hand.",
  },
};

/** Records a delivery or a count, as `kind` says. */
export default function MovementSheet({ item, kind, onClose }) {
  const { api, clock } = useRuntime();
  const form = useCreateOnceForm({
    schema: createStockMovementSchema,
    defaultValues: { stockItemId: item.id, kind, quantity: "", at: null },
    create(movement) {
      assertPastMovement(movement, clock.now());
      return api.createStockMovement(movement);
    },
    onSaved: onClose,
  });

  return (
    <FormSheet
      title={`Record a ${kind}`}
      icon={MOVEMENT_APPEARANCE[kind].icon}
      form={form}
      submitLabel={`Save ${kind}`}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="quantity"
        label={`Quantity (${item.unit})`}
        kind="decimal"
        hint={WORDING[kind].hint}
        onSubmitEditing={form.submit}
      />
      <TimestampField
        control={form.control}
        name="at"
        participle={WORDING[kind].participle}
        offersNow
      />
    </FormSheet>
  );
}
