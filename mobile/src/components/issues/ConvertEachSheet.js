import { useState } from "react";
import { formatCount } from "@townkeep/domain/format.js";
import { hasPosition } from "@townkeep/domain/geo.js";
import { convertEachIssueSchema } from "@townkeep/domain/schemas/issues.js";
import pick from "lodash/pick";
import pickBy from "lodash/pickBy";
import { useFormState } from "react-hook-form";

import { useLastDispatch } from "../../hooks/planning/useLastDispatch";
import { usePickList } from "../../hooks/usePickList";
import { usePinRule } from "../../hooks/location/usePinRule";
import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import { useRuntime } from "../../services/RuntimeContext";
import { getPaddedBounds } from "../../utils/mapBounds";
import AssigneesField from "../form/AssigneesField";
import DueDateField from "../form/DueDateField";
import FormSheet from "../form/FormSheet";
import MapPanel from "../map/MapPanel";
import Banner from "../ui/Banner";
import Typography from "../ui/Typography";
import WorkTypeSelect from "../workTypes/WorkTypeSelect";
import { getIssueLocation } from "./IssueCard";

function toMarker(issue) {
  const { id, lat, lng } = issue;
  return { key: id, lat, lng, count: 1, label: getIssueLocation(issue) };
}

/** Makes one work order for each of `issues`. `onConverted` receives the rest, each with a `message`. */
export default function ConvertEachSheet({ issues, onConverted, onClose }) {
  const { api, feedback } = useRuntime();
  const pinRule = usePinRule();
  const markers = issues.filter(hasPosition).map(toMarker);
  const [bounds] = useState(() => getPaddedBounds(markers));
  const lastDispatch = useLastDispatch();
  const hasTargets = usePickList("workTypes").items.some(
    ({ archived, targetDays }) => !archived && targetDays !== null,
  );
  const form = useSchemaForm({
    schema: convertEachIssueSchema,
    defaultValues: {
      issueIds: issues.map(({ id }) => id),
      assigneeIds: [],
      dueDate: lastDispatch.dueDate,
      workTypeId: null,
    },
    // An omitted date or type is suggested for each report.
    save: ({ dueDate, workTypeId, ...values }) =>
      api.convertEachIssue({
        ...values,
        ...pickBy({ dueDate, workTypeId }),
        requirePin: pinRule.isPinRequired,
      }),
    onSaved({ items, skipped }) {
      lastDispatch.remember(pick(form.getValues(), ["assigneeIds", "dueDate"]));
      const skippedText =
        skipped.length > 0
          ? ` ${formatCount(skipped.length, "report")} left out: see the top of the inbox.`
          : "";
      feedback.showToast(
        `${formatCount(items.length, "work order")} created.${skippedText}`,
        { isError: skipped.length > 0 },
      );
      onClose();
      onConverted(
        skipped.map(({ id, message }) => ({
          ...issues.find((issue) => issue.id === id),
          message,
        })),
      );
    },
  });
  const { errors } = useFormState({ control: form.control });

  return (
    <FormSheet
      form={form}
      title={`Convert ${formatCount(issues.length, "report")}`}
      icon="construct"
      submitLabel="Create work orders"
      onClose={onClose}
    >
      {errors.issueIds && (
        <Banner tone="red" message={errors.issueIds.message} />
      )}
      <Typography color="textSecondary">
        Each report becomes its own work order, with its own text, place and
        category.
      </Typography>
      <AssigneesField control={form.control} />
      <DueDateField
        control={form.control}
        hint={
          hasTargets && "Without a date, each order is due on its target date."
        }
      />
      <WorkTypeSelect
        control={form.control}
        placeholder="Suggested by each report"
      />
      <MapPanel
        height={160}
        bounds={bounds}
        markers={markers}
        onUnavailableChange={pinRule.onMapUnavailableChange}
      />
    </FormSheet>
  );
}
