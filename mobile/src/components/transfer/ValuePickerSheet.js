import { useState } from "react";
import { containsSearchText } from "@townkeep/domain/searchText.js";

import { usePickList } from "../../hooks/usePickList";
import OptionSheet from "../ui/OptionSheet";
import Typography from "../ui/Typography";

/**
 * Chooses one of `choices` (`{ value, label }`). With `listName`, it also offers the names in that
 * pick list, and the searched text as a new one.
 */
export default function ValuePickerSheet({
  choices = [],
  listName,
  ...sheetProps
}) {
  const [searchText, setSearchText] = useState("");
  const typedName = searchText.trim();
  const storedList = usePickList(listName ?? "workTypes", {
    enabled: Boolean(listName),
  });
  const names = listName ? storedList.items.map(({ name }) => name) : [];
  const isNewName =
    listName &&
    typedName &&
    !names.some((name) => name.toLowerCase() === typedName.toLowerCase());
  const items = [
    ...choices,
    ...names.map((name) => ({ value: name, label: name })),
    ...(isNewName ? [{ value: typedName, label: `New: ${typedName}` }] : []),
  ]
    .filter(({ label }) => containsSearchText(label, searchText))
    .map((choice, index) => ({ ...choice, id: index }));

  return (
    <OptionSheet
      {...sheetProps}
      list={{ query: { data: items }, items }}
      searchText={searchText}
      onSearch={setSearchText}
      describeItem={({ label }) => ({ title: label })}
    >
      {listName && (
        <Typography variant="secondary">
          Type a name to make a new one.
        </Typography>
      )}
    </OptionSheet>
  );
}
