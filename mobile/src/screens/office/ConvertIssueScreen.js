import { CATEGORY_BY_ASSET_TYPE } from "@townkeep/domain/enums.js";
import { formatCount } from "@townkeep/domain/format.js";
import { hasPosition } from "@townkeep/domain/geo.js";
import { suggestWorkOrderFields } from "@townkeep/domain/issueConversion.js";
import {
  createWorkOrderSchema,
  pinnedWorkOrderSchema,
} from "@townkeep/domain/schemas/workOrders.js";

import FormScreen from "../../components/layout/FormScreen";
import RecordLoader from "../../components/layout/RecordLoader";
import Banner from "../../components/ui/Banner";
import WorkOrderFields, {
  EMPTY_WORK_ORDER,
} from "../../components/workOrders/WorkOrderFields";
import { usePinRule } from "../../hooks/usePinRule";
import { useRecordForm } from "../../hooks/useRecordForm";
import { useOpenNextIssue } from "../../hooks/useTriage";
import { useRuntime } from "../../services/RuntimeContext";

const TITLE = "Convert to work order";

function ConversionForm({ issue, otherIssueIds, navigation }) {
  const { api, feedback } = useRuntime();
  const openNextIssue = useOpenNextIssue();
  const suggestedFields = suggestWorkOrderFields(issue);
  const { nearestAsset } = issue;
  // A lamp beside a pothole is offered, but not chosen in advance.
  const assetId =
    CATEGORY_BY_ASSET_TYPE[nearestAsset?.type] === suggestedFields.category
      ? nearestAsset.id
      : null;

  const pinRule = usePinRule();
  const form = useRecordForm({
    schema: pinRule.isPinRequired
      ? pinnedWorkOrderSchema
      : createWorkOrderSchema,
    defaultValues: { ...EMPTY_WORK_ORDER, ...suggestedFields, assetId },
    create: (workOrder) =>
      api.convertIssue(issue.id, { ...workOrder, otherIssueIds }),
    patch: api.patchWorkOrder,
    onSaved({ id, number, nextIssueId }) {
      feedback.showToast(`Work order #${number} created.`, {
        action: {
          label: "Open",
          onPress: () => navigation.navigate("WorkOrderDetail", { id }),
        },
      });
      openNextIssue(nextIssueId);
    },
  });

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Create work order">
      {otherIssueIds.length > 0 && (
        <Banner
          message={`${formatCount(otherIssueIds.length, "other report")} will be linked to this work order as well.`}
        />
      )}
      {!hasPosition(issue) && pinRule.isPinRequired && (
        <Banner
          tone="amber"
          message="This report has no pin. Place one on the map below."
        />
      )}
      <WorkOrderFields
        form={form}
        pinRule={pinRule}
        suggestedAsset={nearestAsset}
      />
    </FormScreen>
  );
}

export default function ConvertIssueScreen({ navigation, route }) {
  return (
    <RecordLoader methodName="getIssue" id={route.params.id} title={TITLE}>
      {(issue) => (
        <ConversionForm
          issue={issue}
          otherIssueIds={route.params.with?.split(",") ?? []}
          navigation={navigation}
        />
      )}
    </RecordLoader>
  );
}
