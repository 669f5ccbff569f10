import { formatCount } from "@townkeep/domain/format.js";

import ListScreen from "../../../components/layout/ListScreen";
import RecordCard from "../../../components/records/RecordCard";
import IconCaption from "../../../components/ui/IconCaption";
import IconTile from "../../../components/ui/IconTile";
import Tag from "../../../components/ui/Tag";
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

export default function CrewsScreen() {
  return (
    <ListScreen
      title="Crews"
      methodName="listCrews"
      addLabel="Add crew"
      addScreenName="NewCrew"
      recordScreenName="EditCrew"
      filter={null}
      CardComponent={CrewCard}
      emptyProps={{
        icon: "people-outline",
        title: "No crews yet",
        message:
          "Name the people and machines that usually go out together, and assign them with one tap.",
      }}
    />
  );
}
