import Button from "./Button";
import CheckboxRow from "./CheckboxRow";
import ListRow from "./ListRow";
import QueryStatus from "./QueryStatus";
import SearchField from "./SearchField";
import Sheet from "./Sheet";
import Stack from "./Stack";
import Typography from "./Typography";

const MAX_SHOWN_OPTIONS = 50;

/**
 * A searchable choice among `list.items`. `describeItem(item)` returns ListRow props. With
 * `selectedIds` the rows are checkboxes and the sheet stays open.
 */
export default function OptionSheet({
  title,
  list,
  searchText,
  onSearch,
  describeItem,
  selectedIds,
  onSelect,
  onClose,
  footer,
  children,
}) {
  const { query, items } = list;

  function renderOption(item) {
    if (selectedIds) {
      return (
        <CheckboxRow
          key={item.id}
          {...describeItem(item)}
          icon={undefined}
          isChecked={selectedIds.includes(item.id)}
          onChange={() => onSelect(item)}
        />
      );
    }
    function handlePress() {
      onClose();
      onSelect(item);
    }
    return (
      <ListRow key={item.id} {...describeItem(item)} onPress={handlePress} />
    );
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        footer ??
        (selectedIds && <Button label="Done" grow onPress={onClose} />)
      }
    >
      <SearchField label="Search" value={searchText} onSearch={onSearch} />
      {children}
      {!query.data && <QueryStatus query={query} />}
      {query.data && items.length === 0 && (
        <Typography variant="secondary">
          {searchText
            ? "Nothing matches that search."
            : "There is nothing to choose from yet."}
        </Typography>
      )}
      <Stack gap="sm">
        {items.slice(0, MAX_SHOWN_OPTIONS).map(renderOption)}
      </Stack>
      {items.length >= MAX_SHOWN_OPTIONS && (
        <Typography variant="secondary">
          These are the first {MAX_SHOWN_OPTIONS}. Search to find others.
        </Typography>
      )}
    </Sheet>
  );
}
