import { CONDITION_LABELS } from "@townkeep/domain/assetClasses.js";
import { getLabel } from "@townkeep/domain/enums.js";

import Tag from "../ui/Tag";

export const CONDITION_APPEARANCE = {
  excellent: { tone: "green", icon: "star" },
  good: { tone: "green", icon: "checkmark-circle" },
  fair: { tone: "amber", icon: "remove-circle" },
  poor: { tone: "orange", icon: "warning" },
  critical: { tone: "red", icon: "alert-circle" },
};

/** Renders nothing for an asset that has no rating. */
export default function ConditionTag({ condition }) {
  return condition ? (
    <Tag
      label={getLabel(CONDITION_LABELS, condition)}
      {...CONDITION_APPEARANCE[condition]}
    />
  ) : null;
}
