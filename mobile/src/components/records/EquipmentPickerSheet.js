import { useState } from "react";
import { EQUIPMENT_STATUS_LABELS } from "@townkeep/domain/enums.js";
import { acceptsEarlierWork } from "@townkeep/domain/workWrites.js";

import { usePickListSearch } from "../../hooks/usePickList";
import { useSession } from "../../hooks/useSession";
import { useRuntime } from "../../services/RuntimeContext";
import { joinFacts } from "../../utils/text";
import OptionSheet from "../ui/OptionSheet";

function describeEquipment(equipment, { member, now }) {
  const { name, identifier, status } = equipment;
  return {
    icon: "bus-outline",
    title: name,
    subtitle: joinFacts(identifier, EQUIPMENT_STATUS_LABELS[status]),
    disabled: !acceptsEarlierWork({ equipment }, { member, now }),
  };
}

export default function EquipmentPickerSheet(sheetProps) {
  const { member } = useSession();
  const now = useRuntime().clock.now();
  const [searchText, setSearchText] = useState("");
  const list = usePickListSearch("equipment", searchText);
  return (
    <OptionSheet
      {...sheetProps}
      list={list}
      searchText={searchText}
      onSearch={setSearchText}
      describeItem={(equipment) =>
        describeEquipment(equipment, { member, now })
      }
    />
  );
}
