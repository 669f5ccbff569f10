import { useState } from "react";
import { ISSUE_CHANNEL_LABELS } from "@townkeep/domain/enums.js";
import pick from "lodash/pick";
import { useController } from "react-hook-form";

import { toOptions } from "../../utils/text";
import Field from "../form/Field";
import TimestampField from "../form/TimestampField";
import ChipChoice from "../ui/ChipChoice";

const OFFICE_CHANNELS = ["phone", "email", "letter", "in_person", "crew"];

/** Edits `channel` and `submittedAt`. A report that `isNew` may leave the time null, for when it is saved. */
export default function ReceiptFields({ control, isNew }) {
  const channel = useController({ control, name: "channel" }).field;
  const [initialChannel] = useState(channel.value);
  return (
    <>
      <Field label="Received by">
        <ChipChoice
          label="Received by"
          options={toOptions(
            pick(ISSUE_CHANNEL_LABELS, [...OFFICE_CHANNELS, initialChannel]),
          )}
          value={channel.value}
          onChange={channel.onChange}
        />
      </Field>
      <TimestampField
        control={control}
        name="submittedAt"
        participle="received"
        offersNow={isNew}
      />
    </>
  );
}
