import { useState } from "react";

import { usePagedQuery } from "../../hooks/useApiQuery";
import OptionSheet from "../ui/OptionSheet";

/** An OptionSheet that searches the server's list `resource`. `labelNamesakes(items)` maps ids to labels. */
export default function RecordPickerSheet({
  resource,
  filters,
  describeItem = ({ name }) => ({ title: name }),
  labelNamesakes,
  ...sheetProps
}) {
  const [searchText, setSearchText] = useState("");
  const list = usePagedQuery("listRecords", {
    ...filters,
    resource,
    q: searchText,
  });
  const labels = labelNamesakes?.(list.items);
  return (
    <OptionSheet
      {...sheetProps}
      list={list}
      searchText={searchText}
      onSearch={setSearchText}
      describeItem={(item) =>
        describeItem({ ...item, name: labels?.get(item.id) ?? item.name })
      }
    />
  );
}
