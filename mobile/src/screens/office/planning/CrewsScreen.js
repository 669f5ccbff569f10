import { formatCount } from "@townkeep/domain/format.js";

import EmptyList from "../../../components/layout/EmptyList";
import RecordList from "../../../components/layout/RecordList";
import Screen from "../../../components/layout/Screen";
import RecordCard from "../../../components/records/RecordCard";
import IconCaption from "../../../components/ui/IconCaption";
import IconTile from "../../../components/ui/IconTile";
import Tag from "../../../components/ui/Tag";
import { usePagedQuery } from "../../../hooks/useApiQuery";
import { useOpenRecord } from "../../../hooks/useOpenRecord";
import { usePickList } from "../../../hooks/usePickList";
import { getDisplayName } from "../../../utils/text";

function useRecordNames(listName, ids) {
  return usePickList(listName)
    .items.filter(({ id }) => ids.includes(id))
    .map(getDisplayName)
    .join(", ");
}

function CrewCard({ item: crew, onPress }) {
  const memberNames = useRecordNames("members", crew.activeMemberIds);
  const equipmentNames = useRecordNames("equipment", crew.equipmentIds);
  const activeCount = crew.activeMemberIds.length;
  const deactivatedCount = crew.memberIds.length - activeCount;
  return (
    <RecordCard
      leading={<IconTile icon="people-outline" size={48} />}
      title={crew.name}
      facts={memberNames}
      tags={
        <>
          <Tag label={formatCount(activeCount, "member")} tone="brand" />
          {deactivatedCount > 0 && (
            <Tag label={`${deactivatedCount} deactivated`} tone="amber" />
          )}
        </>
      }
      onPress={onPress}
    >
      {equipmentNames ? (
        <IconCaption icon="bus-outline" text={equipmentNames} />
      ) : null}
    </RecordCard>
  );
}

export default function CrewsScreen({ navigation }) {
  const list = usePagedQuery("listCrews");
  const addAction = {
    label: "Add crew",
    onPress: () => navigation.navigate("NewCrew"),
  };
  const empty = (
    <EmptyList
      icon="people-outline"
      title="No crews yet"
      message="Name the people and machines that usually go out together, and assign them with one tap."
      addAction={addAction}
    />
  );
  return (
    <Screen title="Crews" primaryAction={addAction}>
      <RecordList
        list={list}
        empty={empty}
        CardComponent={CrewCard}
        onOpen={useOpenRecord("EditCrew")}
      />
    </Screen>
  );
}
