import xor from "lodash/xor";

import Chip from "../ui/Chip";

/** Shows as selected while `selectedIds` are exactly `recordIds`. */
export default function CrewChip({ name, recordIds, selectedIds, onPress }) {
  return (
    <Chip
      role="checkbox"
      label={name}
      icon="people"
      isSelected={xor(recordIds, selectedIds).length === 0}
      onPress={onPress}
    />
  );
}
