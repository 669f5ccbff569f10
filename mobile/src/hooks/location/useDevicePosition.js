import { useServices } from "../../services/RuntimeContext";
import { useLiveQuery } from "../useApiQuery";

const POSITION_INTERVAL_MS = 60_000;

/** A query for the device's position, whose `data` is null when there is none. */
export function useDevicePosition({ enabled = true } = {}) {
  const { location } = useServices();
  // After a denial only `refetch` asks again, so that the prompt is not repeated.
  return useLiveQuery({
    queryKey: ["devicePosition"],
    notifyOnChangeProps: ["data", "isFetching"],
    queryFn: () => location.getPosition(),
    enabled,
    staleTime: ({ state }) => (state.data === null ? "static" : 0),
    refetchInterval: ({ state }) => (state.data ? POSITION_INTERVAL_MS : false),
  });
}
