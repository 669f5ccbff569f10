import { useCallback, useMemo, useState } from "react";
import { getLabel } from "@townkeep/domain/enums.js";
import { formatNumber } from "@townkeep/domain/format.js";
import { STOCK_MOVEMENT_LABELS } from "@townkeep/domain/stock.js";

import LoadingScreen from "../../components/layout/LoadingScreen";
import RecordList from "../../components/layout/RecordList";
import Screen from "../../components/layout/Screen";
import RecordCard from "../../components/records/RecordCard";
import { MOVEMENT_APPEARANCE } from "../../components/stock/MovementSheet";
import StockSummary from "../../components/stock/StockSummary";
import Button from "../../components/ui/Button";
import EmptyCard from "../../components/ui/EmptyCard";
import IconTile from "../../components/ui/IconTile";
import Sheet from "../../components/ui/Sheet";
import Stack from "../../components/ui/Stack";
import Typography from "../../components/ui/Typography";
import { useAction } from "../../hooks/useAction";
import { useApiQuery, usePagedQuery } from "../../hooks/useApiQuery";
import { useFormat } from "../../hooks/useFormat";
import { useRuntime } from "../../services/RuntimeContext";
import { getWorkOrderName, joinFacts } from "../../utils/text";

const SIGNS = { delivery: "+", use: "−", count: "= " };

function getMovementName({ kind, workOrderNumber, workOrderTitle }) {
  return kind === "use"
    ? getWorkOrderName({ number: workOrderNumber, title: workOrderTitle })
    : getLabel(STOCK_MOVEMENT_LABELS, kind);
}

function formatChange({ kind, quantity }) {
  return `${SIGNS[kind] ?? ""}${formatNumber(quantity)}`;
}

function MovementCard({ item: movement, onPress }) {
  const { formatDateTime } = useFormat();
  return (
    <RecordCard
      leading={<IconTile {...MOVEMENT_APPEARANCE[movement.kind]} />}
      title={joinFacts(formatChange(movement), getMovementName(movement))}
      facts={joinFacts(formatDateTime(movement.at), movement.memberName)}
      onPress={onPress}
    />
  );
}

function RecordedMovementSheet({ movement, onClose }) {
  const { api } = useRuntime();
  const { formatDateTime } = useFormat();
  const removal = useAction(async () => {
    await api.deleteStockMovement(movement.id);
    onClose();
  });
  return (
    <Sheet
      title={`${getMovementName(movement)} of ${formatNumber(movement.quantity)}`}
      onClose={onClose}
    >
      <Typography>
        {joinFacts(formatDateTime(movement.at), movement.memberName)}
      </Typography>
      <Typography variant="secondary">
        If it is wrong, remove it and record it again.
      </Typography>
      <Button
        label={`Remove ${movement.kind}`}
        icon="trash-outline"
        variant="dangerTinted"
        isBusy={removal.isRunning}
        onPress={removal.run}
      />
    </Sheet>
  );
}

function buildColumns({ formatDateTime }) {
  return [
    { title: "Movement", flex: 2, isPrimary: true, render: getMovementName },
    { title: "When", render: ({ at }) => formatDateTime(at) },
    { title: "Who", render: ({ memberName }) => memberName },
    {
      title: "Quantity",
      width: 110,
      isNumeric: true,
      isPrimary: true,
      render: formatChange,
    },
  ];
}

export default function StockItemDetailScreen({ navigation, route }) {
  const { id } = route.params;
  const format = useFormat();
  const columns = useMemo(() => buildColumns(format), [format]);
  const query = useApiQuery("getStockItem", id);
  const list = usePagedQuery("listStockMovements", { stockItemId: id });
  const [openMovement, setOpenMovement] = useState(null);
  const handleOpen = useCallback(
    (movement) =>
      movement.workOrderId
        ? navigation.navigate("WorkOrderDetail", { id: movement.workOrderId })
        : setOpenMovement(movement),
    [navigation],
  );
  const item = query.data;
  if (!item) return <LoadingScreen title="Material" query={query} />;

  const header = (
    <Stack gap="lg">
      <StockSummary item={item} />
      <Typography variant="heading" level={2}>
        Movements
      </Typography>
    </Stack>
  );
  const editAction = {
    label: "Edit",
    icon: "pencil",
    onPress: () => navigation.navigate("EditStockItem", { id }),
  };
  return (
    <Screen title="Material" actions={[editAction]}>
      <RecordList
        list={list}
        header={header}
        columns={columns}
        CardComponent={MovementCard}
        onOpen={handleOpen}
        empty={
          <EmptyCard
            icon="swap-vertical-outline"
            title="No movements yet"
            message="Record a count of what is in the yard. Deliveries and what crews log follow here."
          />
        }
      />
      {openMovement && (
        <RecordedMovementSheet
          movement={openMovement}
          onClose={() => setOpenMovement(null)}
        />
      )}
    </Screen>
  );
}
