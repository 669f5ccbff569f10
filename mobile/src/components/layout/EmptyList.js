import Button from "../ui/Button";
import EmptyCard from "../ui/EmptyCard";

/** A list's empty state: the first step when it has no records, or a way out of its filters. */
export default function EmptyList({
  isFiltered,
  filteredTitle = "Nothing matches",
  onClearFilters,
  addAction,
  importAction,
  ...cardProps
}) {
  if (isFiltered) {
    return (
      <EmptyCard
        icon="search"
        title={filteredTitle}
        message="Try other words, or fewer filters."
      >
        <Button
          label="Clear filters"
          variant="tinted"
          onPress={onClearFilters}
        />
      </EmptyCard>
    );
  }
  return (
    <EmptyCard {...cardProps}>
      {addAction && <Button icon="add" {...addAction} />}
      {importAction && <Button {...importAction} variant="tinted" />}
    </EmptyCard>
  );
}
