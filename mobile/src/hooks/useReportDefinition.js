import { parseReportParams } from "../utils/finance/reportParams";
import { useFormat } from "./useFormat";
import { useSession } from "./useSession";

/** parseReportParams, as of today and with the organization's fiscal year. */
export function useReportDefinition(params) {
  const { fiscalYearStartMonth } = useSession().organization;
  return parseReportParams(
    params,
    useFormat().getToday(),
    fiscalYearStartMonth,
  );
}
