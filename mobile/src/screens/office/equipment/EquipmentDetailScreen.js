import { useCallback, useMemo } from "react";
import { formatDuration } from "@townkeep/domain/format.js";
import { getDurationMs } from "@townkeep/domain/timeSpans.js";

import LoadingScreen from "../../../components/layout/LoadingScreen";
import RecordList from "../../../components/layout/RecordList";
import Screen from "../../../components/layout/Screen";
import EquipmentTags from "../../../components/records/EquipmentTags";
import RecordCard from "../../../components/records/RecordCard";
import RecordHeading from "../../../components/records/RecordHeading";
import EmptyCard from "../../../components/ui/EmptyCard";
import Stack from "../../../components/ui/Stack";
import Tag from "../../../components/ui/Tag";
import Typography from "../../../components/ui/Typography";
import { useApiQuery, usePagedQuery } from "../../../hooks/useApiQuery";
import { useFormat } from "../../../hooks/useFormat";
import { getWorkOrderName, joinFacts } from "../../../utils/text";

function getOrderName({ workOrderNumber, workOrderTitle }) {
  return getWorkOrderName({ number: workOrderNumber, title: workOrderTitle });
}

function EquipmentUseCard({ item, onPress }) {
  const { formatSpan, formatMoney } = useFormat();
  const tag = (
    <Tag
      label={joinFacts(
        formatDuration(getDurationMs(item)),
        formatMoney(item.cost),
      )}
      tone="brand"
    />
  );
  return (
    <RecordCard
      title={getOrderName(item)}
      facts={formatSpan(item)}
      tags={tag}
      onPress={onPress}
    />
  );
}

export default function EquipmentDetailScreen({ navigation, route }) {
  const { id } = route.params;
  const { formatSpan, formatMoney } = useFormat();
  const query = useApiQuery("getEquipment", id);
  const list = usePagedQuery("listEquipmentUses", { equipmentId: id });
  const openWorkOrder = useCallback(
    ({ workOrderId }) =>
      navigation.navigate("WorkOrderDetail", { id: workOrderId }),
    [navigation],
  );
  const columns = useMemo(
    () => [
      { title: "Work order", flex: 1.5, isPrimary: true, render: getOrderName },
      { title: "When", render: formatSpan },
      {
        title: "Time",
        width: 90,
        isNumeric: true,
        render: (item) => formatDuration(getDurationMs(item)),
      },
      {
        title: "Cost",
        width: 100,
        isNumeric: true,
        render: ({ cost }) => formatMoney(cost),
      },
    ],
    [formatSpan, formatMoney],
  );
  const equipment = query.data;
  if (!equipment) return <LoadingScreen title="Equipment" query={query} />;

  const header = (
    <Stack gap="lg">
      <RecordHeading
        icon="bus-outline"
        title={equipment.name}
        subtitle={joinFacts(equipment.identifier, equipment.type)}
        tags={<EquipmentTags equipment={equipment} />}
      />
      <Typography variant="heading" level={2}>
        Use
      </Typography>
    </Stack>
  );
  return (
    <Screen
      title="Equipment"
      actions={[
        {
          label: "Edit",
          icon: "pencil",
          onPress: () => navigation.navigate("EditEquipment", { id }),
        },
      ]}
    >
      <RecordList
        list={list}
        header={header}
        columns={columns}
        CardComponent={EquipmentUseCard}
        onOpen={openWorkOrder}
        empty={
          <EmptyCard
            icon="time-outline"
            title="Not used yet"
            message="Allocate it from a work order, and its hours appear here."
          />
        }
      />
    </Screen>
  );
}
