import { getTargetDate } from "@townkeep/domain/workTypes.js";
import compact from "lodash/compact";
import isEmpty from "lodash/isEmpty";
import isEqual from "lodash/isEqual";
import pickBy from "lodash/pickBy";

/** What `workType` offers to a form, apart from its category. Empty values without a type. */
export function getWorkTypeValues(workType, { reportedAt, timeZone }) {
  return {
    title: workType?.name ?? "",
    checklist: workType?.checklist ?? [],
    dueDate: getTargetDate({ ...workType, reportedAt }, timeZone) ?? "",
  };
}

/** Those of `typeValues` whose field in `formValues` is empty, or still as in `filledValues`. */
export function pickFillableValues(typeValues, formValues, filledValues) {
  return pickBy(typeValues, (typeValue, name) => {
    if (!(name in formValues)) return false;
    const value =
      name === "checklist" ? compact(formValues[name]) : formValues[name];
    return isEmpty(value) || isEqual(value, filledValues[name]);
  });
}
