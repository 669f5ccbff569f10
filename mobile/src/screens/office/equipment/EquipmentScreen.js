import { EQUIPMENT_STATUS_LABELS } from "@townkeep/domain/enums.js";
import pick from "lodash/pick";

import EmptyList from "../../../components/layout/EmptyList";
import ListToolbar from "../../../components/layout/ListToolbar";
import RecordList from "../../../components/layout/RecordList";
import Screen from "../../../components/layout/Screen";
import EquipmentTags, {
  EquipmentStatusTag,
} from "../../../components/records/EquipmentTags";
import RateLabel from "../../../components/records/RateLabel";
import RecordCard from "../../../components/records/RecordCard";
import ChipChoice from "../../../components/ui/ChipChoice";
import IconTile from "../../../components/ui/IconTile";
import { usePagedQuery } from "../../../hooks/useApiQuery";
import { useOpenRecord } from "../../../hooks/useOpenRecord";
import { useTransferActions } from "../../../hooks/useTransferActions";
import { joinFacts, toOptions } from "../../../utils/text";

const STATUS_OPTIONS = [
  { value: undefined, label: "All" },
  ...toOptions(EQUIPMENT_STATUS_LABELS),
];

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

export default function EquipmentScreen({ navigation, route }) {
  const params = route.params ?? {};
  const filters = pick(params, ["q", "status"]);
  const list = usePagedQuery("listEquipment", filters);
  const { importAction, exportAction } = useTransferActions(
    "equipment",
    filters,
  );
  const addAction = {
    label: "Add equipment",
    onPress: () => navigation.navigate("NewEquipment"),
  };

  const header = (
    <>
      <ListToolbar
        searchLabel="Search equipment"
        params={params}
        onChange={navigation.setParams}
      />
      <ChipChoice
        label="Status"
        scrolls
        options={STATUS_OPTIONS}
        value={params.status}
        onChange={(status) => navigation.setParams({ status })}
      />
    </>
  );
  const empty = (
    <EmptyList
      isFiltered={Boolean(params.q || params.status)}
      onClearFilters={() =>
        navigation.setParams({ q: undefined, status: undefined })
      }
      icon="bus-outline"
      title="No equipment yet"
      message="Add trucks and machines with their hourly rates, so that their use is costed."
      addAction={addAction}
      importAction={importAction}
    />
  );
  return (
    <Screen
      title="Equipment"
      isTopLevel
      actions={[importAction, exportAction]}
      primaryAction={addAction}
    >
      <RecordList
        list={list}
        header={header}
        empty={empty}
        columns={COLUMNS}
        CardComponent={EquipmentCard}
        onOpen={useOpenRecord("EquipmentDetail")}
      />
    </Screen>
  );
}
