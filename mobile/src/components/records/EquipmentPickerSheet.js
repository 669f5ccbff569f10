import { useState } from "react";
import { EQUIPMENT_STATUS_LABELS } from "@townkeep/domain/enums.js";

import { usePickList } from "../../hooks/usePickList";
import { joinFacts } from "../../utils/text";
import OptionSheet from "../ui/OptionSheet";

function describeEquipment({ name, identifier, status }) {
  return {
    icon: "bus-outline",
    title: name,
    subtitle: joinFacts(identifier, EQUIPMENT_STATUS_LABELS[status]),
    disabled: status === "out_of_service",
  };
}

export default function EquipmentPickerSheet(sheetProps) {
  const [searchText, setSearchText] = useState("");
  const list = usePickList("equipment", { searchText });
  return (
    <OptionSheet
      {...sheetProps}
      list={list}
      searchText={searchText}
      onSearch={setSearchText}
      describeItem={describeEquipment}
    />
  );
}
