import {
  CONDITION_LABELS,
  formatAttribute,
  listAllFields,
} from "@townkeep/domain/assetClasses.js";
import { getLabel } from "@townkeep/domain/enums.js";
import { attributeFilterSchema } from "@townkeep/domain/schemas/assets.js";
import compact from "lodash/compact";

/** Clears the route parameters that the filter sheet sets. */
export const NO_REGISTER_FILTERS = {
  classId: undefined,
  condition: undefined,
  attribute: undefined,
  replaceBy: undefined,
  orPoor: undefined,
};

export const NO_ASSET_FILTERS = {
  ...NO_REGISTER_FILTERS,
  q: undefined,
  type: undefined,
};

function describeAttributeFilter(text, assetClass) {
  const { key, value } = attributeFilterSchema.safeParse(text).data ?? {};
  const field = listAllFields(assetClass).find((other) => other.key === key);
  return field ? `${field.label}: ${formatAttribute(field, value)}` : text;
}

/** `{ label, names }` for each active filter of the sheet. Removing it clears the parameters `names`. */
export function listRegisterFilters(params, assetClasses) {
  const { classId, condition, attribute, replaceBy, orPoor } = params;
  const assetClass = assetClasses.find(({ id }) => id === classId);
  return compact([
    classId && {
      label: assetClass?.name ?? "One class",
      names: ["classId", "attribute"],
    },
    attribute && {
      label: describeAttributeFilter(attribute, assetClass),
      names: ["attribute"],
    },
    condition && {
      label: condition
        .split(",")
        .map((value) => getLabel(CONDITION_LABELS, value))
        .join(", "),
      names: ["condition"],
    },
    replaceBy && {
      label: `Due by ${replaceBy}${orPoor ? ", or poor" : ""}`,
      names: ["replaceBy", "orPoor"],
    },
  ]);
}
