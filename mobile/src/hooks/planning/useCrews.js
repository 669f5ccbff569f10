import { usePickList } from "../usePickList";

/** The crews that have someone to assign. Available offline. */
export function useCrews() {
  return usePickList("crews").items.filter(
    (crew) => crew.activeMemberIds.length > 0,
  );
}
