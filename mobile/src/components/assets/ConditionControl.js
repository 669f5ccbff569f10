import { CONDITION_LABELS } from "@townkeep/domain/assetClasses.js";

import { useLocalAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useRuntime } from "../../services/RuntimeContext";
import { sortRatings } from "../../store/assetQueries";
import { toOptions } from "../../utils/text";
import Field from "../form/Field";
import SyncTag from "../outbox/SyncTag";
import ChipChoice from "../ui/ChipChoice";
import Row from "../ui/Row";

const CONDITION_OPTIONS = toOptions(CONDITION_LABELS);

/**
 * Rates `asset` with one tap, through the outbox. With `workOrder` the rating belongs to that
 * order, whose latest rating shows as chosen. Without one, today's rating does.
 */
export default function ConditionControl({
  asset,
  workOrder,
  label = "Rate its condition",
  onRated,
}) {
  const { outbox, services, clock } = useRuntime();
  const { formatDate } = useFormat();
  const chosenRating = workOrder
    ? sortRatings(workOrder.conditionRatings).find(
        ({ assetId }) => assetId === asset.id,
      )
    : asset.conditionRatings.find(
        ({ at }) => formatDate(at) === formatDate(clock.now()),
      );

  const saveRating = useLocalAction(async (condition) => {
    if (condition === chosenRating?.condition) return;
    const now = clock.now();
    const workOrderId = workOrder?.id;
    await outbox.createRecords([
      {
        recordType: "conditionRating",
        recordId: services.createId(),
        workOrderId,
        payload: {
          assetId: asset.id,
          condition,
          workOrderId,
          at: now,
          savedAt: now,
        },
        preview: {
          assetName: asset.name,
          workOrderNumber: workOrder?.number,
          workOrderTitle: workOrder?.title,
        },
      },
    ]);
    onRated?.();
  });

  return (
    <Field
      label={label}
      error={workOrder?.rejectedRecords?.conditionRatings.at(-1)?.syncError}
    >
      <ChipChoice
        label={label}
        options={CONDITION_OPTIONS}
        value={chosenRating?.condition}
        onChange={saveRating.run}
      />
      {workOrder && chosenRating?.syncState ? (
        <Row>
          <SyncTag syncState={chosenRating.syncState} />
        </Row>
      ) : null}
    </Field>
  );
}
