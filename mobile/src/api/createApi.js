import { createAccountsApi } from "./accounts";
import { createCommentsApi } from "./comments";
import { createDataTransferApi } from "./dataTransfer";
import { createDispatchApi } from "./dispatch";
import { createDocumentsApi } from "./documents";
import { createFinanceApi } from "./finance";
import { createHttpClient } from "./httpClient";
import { createIssuesApi } from "./issues";
import { createPlanningApi } from "./planning";
import { createProjectsApi } from "./projects";
import { createRecordsApi } from "./records";
import { createStockApi } from "./stock";
import { createTimesheetsApi } from "./timesheets";
import { createWorkApi } from "./work";

/** The API interface: one named function per call. `options` are those of createHttpClient. */
export function createApi(options) {
  const http = createHttpClient(options);
  return {
    ...createAccountsApi(http),
    ...createRecordsApi(http),
    ...createWorkApi(http),
    ...createIssuesApi(http),
    ...createCommentsApi(http),
    ...createPlanningApi(http),
    ...createDispatchApi(http),
    ...createDocumentsApi(http),
    ...createFinanceApi(http),
    ...createStockApi(http),
    ...createProjectsApi(http),
    ...createTimesheetsApi(http),
    ...createDataTransferApi(http),
  };
}
