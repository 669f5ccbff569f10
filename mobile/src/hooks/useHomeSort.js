import { useRuntime } from "../services/RuntimeContext";
import { sortByDistance } from "../utils/sortByDistance";
import { useLocalAction } from "./useAction";
import { useLiveQuery } from "./useApiQuery";
import { useMemberValue } from "./useSession";

const POSITION_INTERVAL_MS = 60_000;

/** The remembered order of a field worker's Home: `sortName` is "priority" or "nearest". */
export function useHomeSort() {
  const { services, memberState } = useRuntime();
  const sortName = useMemberValue("homeSort") ?? "priority";
  const isNearest = sortName === "nearest";
  // After a denial only a tap asks again, so that the prompt is not repeated.
  const positionQuery = useLiveQuery({
    queryKey: ["devicePosition"],
    queryFn: () => services.location.getPosition(),
    enabled: isNearest,
    staleTime: ({ state }) => (state.data === null ? "static" : 0),
    refetchInterval: ({ state }) => (state.data ? POSITION_INTERVAL_MS : false),
  });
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
