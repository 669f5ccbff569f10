import { EQUIPMENT_STATUS_LABELS, getLabel } from "@townkeep/domain/enums.js";

import { EQUIPMENT_STATUS_APPEARANCE } from "../../constants/appearance";
import Tag from "../ui/Tag";
import RateLabel from "./RateLabel";

export function EquipmentStatusTag({ status }) {
  return (
    <Tag
      label={getLabel(EQUIPMENT_STATUS_LABELS, status)}
      {...EQUIPMENT_STATUS_APPEARANCE[status]}
    />
  );
}

export default function EquipmentTags({ equipment }) {
  return (
    <>
      <EquipmentStatusTag status={equipment.status} />
      <RateLabel hourlyRate={equipment.hourlyRate} />
    </>
  );
}
