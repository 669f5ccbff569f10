import { CATEGORY_LABELS, PRIORITY_LABELS } from "@townkeep/domain/enums.js";
import {
  MAX_LONG_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from "@townkeep/domain/limits.js";

import {
  CATEGORY_APPEARANCE,
  PRIORITY_APPEARANCE,
} from "../../constants/appearance";
import { toOptions } from "../../utils/text";
import AssigneesField from "../form/AssigneesField";
import ChoiceField from "../form/ChoiceField";
import TextField from "../form/TextField";
import WorkTypeField from "../workTypes/WorkTypeField";

export const CATEGORY_OPTIONS = toOptions(CATEGORY_LABELS, CATEGORY_APPEARANCE);
const PRIORITY_OPTIONS = toOptions(PRIORITY_LABELS, PRIORITY_APPEARANCE);

export const EMPTY_WORK_VALUES = {
  title: "",
  description: "",
  category: null,
  workTypeId: null,
  priority: "normal",
  assigneeIds: [],
  lat: null,
  lng: null,
  address: "",
  checklist: [],
};

/** The fields that a work order and a schedule share. `workTypeProps` are WorkTypeField's. */
export default function WorkDescriptionFields({ form, workTypeProps }) {
  const { control } = form;
  return (
    <>
      <WorkTypeField form={form} {...workTypeProps} />
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="What needs doing?"
        characterLimit={MAX_TITLE_LENGTH}
      />
      <TextField
        control={control}
        name="description"
        label="Description"
        kind="multiline"
        characterLimit={MAX_LONG_TEXT_LENGTH}
      />
      <ChoiceField
        control={control}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
      />
      <ChoiceField
        control={control}
        name="priority"
        label="Priority"
        options={PRIORITY_OPTIONS}
      />
      <AssigneesField control={control} />
    </>
  );
}
