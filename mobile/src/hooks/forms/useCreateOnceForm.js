import { ApiError } from "@townkeep/domain/errors.js";
import isEmpty from "lodash/isEmpty";
import isNil from "lodash/isNil";
import omitBy from "lodash/omitBy";

import { getChangedFields } from "../../utils/edits/getChangedFields";
import { useCreation } from "./useCreation";
import { useSchemaForm } from "./useSchemaForm";

/**
 * useSchemaForm for a record that cannot be edited. Every attempt calls `create` with one id, so a
 * retry after a lost reply creates nothing. It throws if the stored record has other values, with
 * `correctionHint` as the advice.
 */
export function useCreateOnceForm({
  create,
  correctionHint = "Close this, remove that one and enter it again.",
  ...formOptions
}) {
  const creation = useCreation();

  async function save(values) {
    const record = await create({ ...values, id: creation.getCreation().id });
    // The server fills in an empty value.
    const sentValues = omitBy(values, isNil);
    if (!isEmpty(getChangedFields(record, sentValues))) {
      const message = `Your first try was saved after all, without your later changes. ${correctionHint}`;
      throw new ApiError("stale", { message });
    }
    return record;
  }

  return { ...useSchemaForm({ ...formOptions, save }), ...creation };
}
