import { createContext, useContext, useState } from "react";
import { containsSearchText } from "@townkeep/domain/searchText.js";

import OptionSheet from "../ui/OptionSheet";

/** The file's columns as `{ heading, example }`. SelectControl passes its sheet no data. */
export const FileColumnsContext = createContext([]);

function describeColumn({ heading, example }) {
  return { title: heading, subtitle: example || "Empty" };
}

export default function ColumnPickerSheet(sheetProps) {
  const fileColumns = useContext(FileColumnsContext);
  const [searchText, setSearchText] = useState("");
  const items = fileColumns
    .filter(({ heading }) => containsSearchText(heading, searchText))
    .map((column) => ({ ...column, id: column.heading }));

  return (
    <OptionSheet
      {...sheetProps}
      list={{ query: { data: fileColumns }, items }}
      searchText={searchText}
      onSearch={setSearchText}
      describeItem={describeColumn}
    />
  );
}
