import { EQUIPMENT_STATUS_LABELS } from "@townkeep/domain/enums.js";

import ListScreen, {
  getListQuery,
} from "../../../components/layout/ListScreen";
import EquipmentTags, {
  EquipmentStatusTag,
} from "../../../components/records/EquipmentTags";
import RateLabel from "../../../components/records/RateLabel";
import RecordCard from "../../../components/records/RecordCard";
import IconTile from "../../../components/ui/IconTile";
import { useTransferActions } from "../../../hooks/useTransferActions";
import { joinFacts, toOptions } from "../../../utils/text";

const STATUS_FILTER = {
  paramName: "status",
  label: "Status",
  options: [
    { value: undefined, label: "All" },
    ...toOptions(EQUIPMENT_STATUS_LABELS),
  ],
};

const COLUMNS = [
  { title: "Name", flex: 2, isPrimary: true, render: ({ name }) => name },
  { title: "Type", render: ({ type }) => type },
  { title: "Identifier", render: ({ identifier }) => identifier },
  {
    title: "Rate",
    width: 110,
    render: ({ hourlyRate }) => <RateLabel hourlyRate={hourlyRate} />,
  },
  {
    title: "Status",
    width: 124,
    render: ({ status }) => <EquipmentStatusTag status={status} />,
  },
];

function EquipmentCard({ item, onPress }) {
  return (
    <RecordCard
      leading={<IconTile icon="bus-outline" size={48} />}
      title={item.name}
      facts={joinFacts(item.identifier, item.type)}
      tags={<EquipmentTags equipment={item} />}
      onPress={onPress}
    />
  );
}

export default function EquipmentScreen({ route }) {
  const { importAction, exportAction } = useTransferActions(
    "equipment",
    getListQuery(STATUS_FILTER, route.params),
  );
  return (
    <ListScreen
      title="Equipment"
      isTopLevel
      methodName="listEquipment"
      addLabel="Add equipment"
      addScreenName="NewEquipment"
      recordScreenName="EquipmentDetail"
      filter={STATUS_FILTER}
      actions={[importAction, exportAction]}
      columns={COLUMNS}
      CardComponent={EquipmentCard}
      emptyProps={{
        icon: "bus-outline",
        title: "No equipment yet",
        message:
          "Add trucks and machines with their hourly rates, so that their use is costed.",
        importAction,
      }}
    />
  );
}
