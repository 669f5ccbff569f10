import { usePickList } from "../usePickList";

export function useHasStockItems() {
  return usePickList("stockItems").items.some((item) => !item.archived);
}
