import { CATEGORY_BY_ASSET_TYPE } from "@townkeep/domain/enums.js";
import { formatQuantity } from "@townkeep/domain/quantities.js";
import {
  createWorkOrderSchema,
  pinnedWorkOrderSchema,
} from "@townkeep/domain/schemas/workOrders.js";
import pick from "lodash/pick";

import FormScreen from "../../components/layout/FormScreen";
import RecordLoader from "../../components/layout/RecordLoader";
import WorkOrderFields, {
  EMPTY_WORK_ORDER,
} from "../../components/workOrders/WorkOrderFields";
import { usePinRule } from "../../hooks/location/usePinRule";
import { useRecordForm } from "../../hooks/forms/useRecordForm";
import { useRuntime } from "../../services/RuntimeContext";

function getAssetValues(asset) {
  return (
    asset && {
      assetId: asset.id,
      category: CATEGORY_BY_ASSET_TYPE[asset.type],
      ...pick(asset, ["lat", "lng", "address"]),
    }
  );
}

function WorkOrderForm({ title, workOrder, asset, projectId = null, onSaved }) {
  const { api } = useRuntime();
  const record = workOrder && {
    ...workOrder,
    checklist: workOrder.checklist.map((item) => item.text),
  };
  const pinRule = usePinRule(workOrder);
  const form = useRecordForm({
    schema: pinRule.isPinRequired
      ? pinnedWorkOrderSchema
      : createWorkOrderSchema,
    record,
    defaultValues: {
      ...EMPTY_WORK_ORDER,
      ...getAssetValues(asset),
      projectId,
      ...pick(record, Object.keys(EMPTY_WORK_ORDER)),
    },
    create: api.createWorkOrder,
    patch: api.patchWorkOrder,
    onSaved,
  });
  return (
    <FormScreen title={title} form={form}>
      <WorkOrderFields
        workTypeProps={{
          reportedAt: workOrder?.reportedAt,
          hint:
            workOrder?.quantity > 0 &&
            `Changing the type does not convert the logged quantity (${formatQuantity(workOrder)}).`,
        }}
        form={form}
        pinRule={pinRule}
      />
    </FormScreen>
  );
}

export default function WorkOrderEditorScreen({ navigation, route }) {
  const { id, assetId, projectId } = route.params ?? {};
  const title = id ? "Edit work order" : "New work order";
  if (id) {
    return (
      <RecordLoader methodName="getWorkOrder" id={id} title={title}>
        {(workOrder) => (
          <WorkOrderForm
            title={title}
            workOrder={workOrder}
            onSaved={() => navigation.popTo("WorkOrderDetail", { id })}
          />
        )}
      </RecordLoader>
    );
  }
  return (
    <RecordLoader methodName="getAsset" id={assetId} title={title}>
      {(asset) => (
        <WorkOrderForm
          title={title}
          asset={asset}
          projectId={projectId}
          onSaved={(workOrder) =>
            navigation.replace("WorkOrderDetail", { id: workOrder.id })
          }
        />
      )}
    </RecordLoader>
  );
}
