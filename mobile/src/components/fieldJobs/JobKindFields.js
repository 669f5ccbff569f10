import { NO_WORK_TYPE } from "@townkeep/domain/schemas/fieldJobs.js";
import { useWatch } from "react-hook-form";

import ChipsField from "../form/ChipsField";
import ChoiceField from "../form/ChoiceField";
import TextField from "../form/TextField";
import { CATEGORY_OPTIONS } from "../workOrders/WorkDescriptionFields";
import WorkTypePickerSheet from "../workTypes/WorkTypePickerSheet";

const MAX_TYPE_CHIPS = 15;
const OTHER_WORK = { id: NO_WORK_TYPE, name: "Something else" };

/** Edits `workTypeId`, or the `category` and `title` of a job that has no type. */
export default function JobKindFields({ control, workTypes }) {
  const workTypeId = useWatch({ control, name: "workTypeId" });
  const choices = workTypes.filter(({ archived }) => !archived);
  const isUntyped = workTypeId === NO_WORK_TYPE;
  return (
    <>
      {(choices.length > 0 || !isUntyped) && (
        <ChipsField
          control={control}
          name="workTypeId"
          label="Work type"
          isSingle
          records={[
            ...choices.slice(0, MAX_TYPE_CHIPS),
            OTHER_WORK,
            ...choices.slice(MAX_TYPE_CHIPS),
          ]}
          maxChips={MAX_TYPE_CHIPS + 1}
          PickerSheet={WorkTypePickerSheet}
        />
      )}
      {isUntyped && (
        <>
          <ChoiceField
            control={control}
            name="category"
            label="Category"
            options={CATEGORY_OPTIONS}
          />
          <TextField
            control={control}
            name="title"
            label="What is the job?"
            hint="You can leave this to the office."
          />
        </>
      )}
    </>
  );
}
