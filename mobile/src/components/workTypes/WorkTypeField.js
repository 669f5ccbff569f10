import { useEffect, useEffectEvent, useRef } from "react";

import { usePickList } from "../../hooks/usePickList";
import { useSession } from "../../hooks/useSession";
import { useRuntime } from "../../services/RuntimeContext";
import {
  getWorkTypeValues,
  pickFillableValues,
} from "../../utils/planning/workTypeValues";
import WorkTypeSelect from "./WorkTypeSelect";

/**
 * Edits `workTypeId`. A type sets the category, and fills in the title, checklist and due date
 * unless they were typed. Choosing another category removes the type.
 * `filledValues` are those that the form opened with from its type.
 */
export default function WorkTypeField({
  form,
  reportedAt,
  filledValues = {},
  hint,
}) {
  const { clock } = useRuntime();
  const { timeZone } = useSession().organization;
  const workTypes = usePickList("workTypes").items;
  const filledValuesRef = useRef(filledValues);
  const { subscribe } = form;

  function setField(name, value) {
    form.setValue(name, value, { shouldDirty: true });
    form.clearErrors(name);
  }

  function fillForm(workType) {
    const values = pickFillableValues(
      getWorkTypeValues(workType, {
        reportedAt: reportedAt ?? clock.now(),
        timeZone,
      }),
      form.getValues(),
      filledValuesRef.current,
    );
    filledValuesRef.current = values;
    const { checklist, ...textValues } = values;
    for (const [name, value] of Object.entries(textValues))
      setField(name, value);
    // The former items stay as empty slots, so that the new ones are not saved as their rewordings.
    if (checklist)
      setField("checklist", [
        ...form.getValues("checklist").map(() => null),
        ...checklist,
      ]);
    if (workType) setField("category", workType.category);
  }

  const removeMismatchedType = useEffectEvent(({ name, values }) => {
    const workType = workTypes.find(({ id }) => id === values.workTypeId);
    if (
      name !== "category" ||
      !workType ||
      workType.category === values.category
    )
      return;
    setField("workTypeId", null);
    fillForm(null);
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: (change) => removeMismatchedType(change),
      }),
    [subscribe],
  );

  return (
    <WorkTypeSelect control={form.control} hint={hint} onChange={fillForm} />
  );
}
