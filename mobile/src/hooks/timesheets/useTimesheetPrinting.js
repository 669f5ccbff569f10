import { createTimesheetDocument } from "../../documents/timesheets";
import { useRuntime } from "../../services/RuntimeContext";
import { usePrintAction } from "../usePrintAction";

/** usePrintAction for the sheets of `{ from, to, memberId }`, freshly fetched. */
export function useTimesheetPrinting(filters, options) {
  const { api } = useRuntime();
  return usePrintAction(
    async (context) =>
      createTimesheetDocument(await api.getTimesheet(filters), context),
    options,
  );
}
