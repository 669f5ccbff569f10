import { useState } from "react";

import { useFormat } from "../../hooks/useFormat";
import { usePickListSearch } from "../../hooks/usePickList";
import { formatItemPrice } from "../../utils/stockFacts";
import Button from "../ui/Button";
import OptionSheet from "../ui/OptionSheet";

/** `otherAction` is the `{ label, onPress }` for a material that is not on the list. */
export default function StockItemPickerSheet({ otherAction, ...sheetProps }) {
  const format = useFormat();
  const [searchText, setSearchText] = useState("");
  const { query, items } = usePickListSearch("stockItems", searchText);

  function handleOtherPress() {
    sheetProps.onClose();
    otherAction.onPress();
  }

  return (
    <OptionSheet
      {...sheetProps}
      list={{ query, items: items.filter((item) => !item.archived) }}
      searchText={searchText}
      onSearch={setSearchText}
      describeItem={(item) => ({
        icon: "cube-outline",
        title: item.name,
        subtitle: formatItemPrice(item, format),
      })}
      footer={
        <Button
          label={otherAction.label}
          variant="tinted"
          grow
          onPress={handleOtherPress}
        />
      }
    />
  );
}
