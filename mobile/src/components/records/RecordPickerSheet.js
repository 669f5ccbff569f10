import { useState } from "react";

import { usePagedQuery } from "../../hooks/useApiQuery";
import OptionSheet from "../ui/OptionSheet";

/** An OptionSheet that searches the server's list `resource`. */
export default function RecordPickerSheet({
  resource,
  describeItem = ({ name }) => ({ title: name }),
  ...sheetProps
}) {
  const [searchText, setSearchText] = useState("");
  const list = usePagedQuery("listRecords", { resource, q: searchText });
  return (
    <OptionSheet
      {...sheetProps}
      list={list}
      searchText={searchText}
      onSearch={setSearchText}
      describeItem={describeItem}
    />
  );
}
