import intersection from "lodash/intersection";
import noop from "lodash/noop";

import { useRuntime } from "../../services/RuntimeContext";
import { useCrews } from "./useCrews";
import { useFormat } from "../useFormat";
import { usePickList } from "../usePickList";
import { useMemberValue } from "../useSession";

const VALUE_NAME = "lastDispatch";

/**
 * The `assigneeIds` and `dueDate` of the member's last conversion, without a past date or a
 * deactivated person. Both are empty in an organization that has no crews.
 */
export function useLastDispatch() {
  const { memberState } = useRuntime();
  const today = useFormat().getToday();
  const storedDispatch = useMemberValue(VALUE_NAME);
  const hasCrews = useCrews().length > 0;
  const activeIds = usePickList("members")
    .items.filter((member) => member.active)
    .map(({ id }) => id);
  const { assigneeIds, dueDate } = (hasCrews && storedDispatch) || {};
  return {
    assigneeIds: intersection(assigneeIds, activeIds),
    dueDate: dueDate >= today ? dueDate : "",
    // The orders exist by then, so a storage failure must not be reported as a failed save.
    remember: (dispatch) =>
      memberState.setValue(VALUE_NAME, dispatch).catch(noop),
  };
}
