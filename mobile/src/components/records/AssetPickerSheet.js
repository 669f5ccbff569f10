import { useState } from "react";

import { usePagedQuery } from "../../hooks/useApiQuery";
import OptionSheet from "../ui/OptionSheet";
import { describeAsset } from "./AssetCard";

/** An OptionSheet that searches the server, which leaves out archived assets. */
export default function AssetPickerSheet(sheetProps) {
  const [searchText, setSearchText] = useState("");
  const list = usePagedQuery("listAssets", { q: searchText });
  return (
    <OptionSheet
      {...sheetProps}
      list={list}
      searchText={searchText}
      onSearch={setSearchText}
      describeItem={describeAsset}
    />
  );
}
