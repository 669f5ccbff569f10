import { useRuntime } from "../../services/RuntimeContext";
import { sortByDistance } from "../../utils/workOrders/sortByDistance";
import { useLocalAction } from "../useAction";
import { useDevicePosition } from "../location/useDevicePosition";
import { useMemberValue } from "../useSession";

/** The remembered order of a field worker's Home: `sortName` is "priority" or "nearest". */
export function useHomeSort() {
  const { memberState } = useRuntime();
  const sortName = useMemberValue("homeSort") ?? "priority";
  const isNearest = sortName === "nearest";
  const positionQuery = useDevicePosition({ enabled: isNearest });
  const position = isNearest && positionQuery.data;

  const selectSort = useLocalAction(async (newSortName) => {
    await memberState.setValue("homeSort", newSortName);
    if (newSortName === "nearest")
      positionQuery.refetch({ cancelRefetch: false });
  });

  return {
    sortName,
    selectSort: selectSort.run,
    isLocating: isNearest && !position && positionQuery.isFetching,
    isLocationUnavailable: position === null && !positionQuery.isFetching,
    sortOrders: (workOrders) =>
      position ? sortByDistance(workOrders, position) : workOrders,
  };
}
