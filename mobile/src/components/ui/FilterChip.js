import Chip from "./Chip";

/** Names an active filter, and removes it when pressed. */
export default function FilterChip({ label, onRemove }) {
  return (
    <Chip
      label={label}
      aria-label={`Remove filter: ${label}`}
      icon="close"
      isSelected
      onPress={onRemove}
    />
  );
}
