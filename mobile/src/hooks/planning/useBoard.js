import { keepPreviousData } from "@tanstack/react-query";

import { fetchAllPages } from "../../api/fetchAllPages";
import { useRuntime } from "../../services/RuntimeContext";
import {
  ATTENTION_FILTER_LABELS,
  UNFINISHED_FILTER,
} from "../../utils/workOrders/workOrderFilters";
import { useLiveQuery } from "../useApiQuery";

const TRAY_PAGE_SIZE = 30;

/** A query for `{ week, trays }`: the orders due on `dates`, and a page for each attention filter. */
export function useBoard(dates) {
  const { api } = useRuntime();

  async function fetchTray(filterName) {
    return [
      filterName,
      await api.listWorkOrders({
        [filterName]: "true",
        sort: "priority",
        limit: TRAY_PAGE_SIZE,
      }),
    ];
  }

  async function fetchBoard() {
    const weekFilters = {
      dueFrom: dates[0],
      dueTo: dates.at(-1),
      status: `${UNFINISHED_FILTER},completed`,
      sort: "priority",
    };
    const [week, ...trays] = await Promise.all([
      fetchAllPages(api.listWorkOrders, weekFilters),
      ...Object.keys(ATTENTION_FILTER_LABELS).map(fetchTray),
    ]);
    return { week, trays: Object.fromEntries(trays) };
  }

  return useLiveQuery({
    queryKey: ["board", dates[0]],
    queryFn: fetchBoard,
    placeholderData: keepPreviousData,
  });
}
