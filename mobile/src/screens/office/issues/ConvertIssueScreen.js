import { CATEGORY_BY_ASSET_TYPE } from "@townkeep/domain/enums.js";
import { formatCalendarDate, formatCount } from "@townkeep/domain/format.js";
import { hasPosition } from "@townkeep/domain/geo.js";
import { suggestWorkOrderFields } from "@townkeep/domain/issueConversion.js";
import { timestampSchema } from "@townkeep/domain/schemas/fields.js";
import {
  createWorkOrderSchema,
  pinnedWorkOrderSchema,
} from "@townkeep/domain/schemas/workOrders.js";
import { suggestWorkType } from "@townkeep/domain/workTypes.js";
import omit from "lodash/omit";

import FormScreen from "../../../components/layout/FormScreen";
import LoadingScreen from "../../../components/layout/LoadingScreen";
import RecordLoader from "../../../components/layout/RecordLoader";
import Banner from "../../../components/ui/Banner";
import WorkOrderFields, {
  EMPTY_WORK_ORDER,
} from "../../../components/workOrders/WorkOrderFields";
import { useLastDispatch } from "../../../hooks/planning/useLastDispatch";
import { usePickList } from "../../../hooks/usePickList";
import { usePinRule } from "../../../hooks/location/usePinRule";
import { useRecordForm } from "../../../hooks/forms/useRecordForm";
import { useSession } from "../../../hooks/useSession";
import { useOpenNextIssue } from "../../../hooks/planning/useTriage";
import { useRuntime } from "../../../services/RuntimeContext";
import { getWorkTypeValues } from "../../../utils/planning/workTypeValues";

const TITLE = "Convert to work order";

/** Names the remembered values, whose fields are below the first screen. */
function LastDispatchBanner({ assigneeIds, dueDate }) {
  const values = [
    assigneeIds.length > 0 && "the same assignees",
    dueDate && `due ${formatCalendarDate(dueDate)}`,
  ].filter(Boolean);
  if (values.length === 0) return null;
  return (
    <Banner
      icon="people"
      message={`Filled in as in your last conversion: ${values.join(", ")}.`}
    />
  );
}

/** `reportedAt` is when the earliest of the reports arrived, from which a type's due date is counted. */
function ConversionForm({
  issue,
  otherIssueIds,
  reportedAt,
  workTypes,
  navigation,
}) {
  const { api, feedback } = useRuntime();
  const openNextIssue = useOpenNextIssue();
  const { timeZone } = useSession().organization;
  const lastDispatch = useLastDispatch();
  const workType = suggestWorkType(issue, workTypes);
  const filledValues = omit(
    getWorkTypeValues(workType, { reportedAt, timeZone }),
    "title",
  );
  const suggestedFields = {
    ...suggestWorkOrderFields(issue),
    ...(workType && { workTypeId: workType.id, category: workType.category }),
    checklist: filledValues.checklist,
    assigneeIds: lastDispatch.assigneeIds,
    dueDate: lastDispatch.dueDate || filledValues.dueDate,
  };
  const { nearestAsset } = issue;
  // A lamp beside a pothole is offered, but not chosen in advance.
  const nearestAssetId =
    CATEGORY_BY_ASSET_TYPE[nearestAsset?.type] === suggestedFields.category
      ? nearestAsset.id
      : null;

  const pinRule = usePinRule();
  const form = useRecordForm({
    schema: pinRule.isPinRequired
      ? pinnedWorkOrderSchema
      : createWorkOrderSchema,
    defaultValues: {
      ...EMPTY_WORK_ORDER,
      ...suggestedFields,
      assetId: issue.assetId ?? nearestAssetId,
    },
    create: (workOrder) =>
      api.convertIssue(issue.id, { ...workOrder, otherIssueIds }),
    patch: api.patchWorkOrder,
    onSaved({ id, number, assigneeIds, dueDate, targetDate, nextIssueId }) {
      // A date that came from this report's type says nothing about the next report.
      const isFromType =
        dueDate === targetDate && dueDate !== lastDispatch.dueDate;
      lastDispatch.remember({
        assigneeIds,
        dueDate: isFromType ? null : dueDate,
      });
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
      <LastDispatchBanner {...lastDispatch} />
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
        workTypeProps={{ reportedAt, filledValues }}
        suggestedAsset={nearestAsset}
      />
    </FormScreen>
  );
}

export default function ConvertIssueScreen({ navigation, route }) {
  const workTypes = usePickList("workTypes");
  // The form's first values come from these lists.
  const loadingList = [
    workTypes,
    usePickList("crews"),
    usePickList("members"),
  ].find(({ query }) => !query.data);
  if (loadingList)
    return <LoadingScreen title={TITLE} query={loadingList.query} />;
  return (
    <RecordLoader methodName="getIssue" id={route.params.id} title={TITLE}>
      {(issue) => (
        <ConversionForm
          issue={issue}
          otherIssueIds={route.params.with?.split(",") ?? []}
          reportedAt={
            timestampSchema.safeParse(route.params.reportedAt).data ??
            issue.submittedAt
          }
          workTypes={workTypes.items}
          navigation={navigation}
        />
      )}
    </RecordLoader>
  );
}
