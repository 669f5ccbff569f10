import {
  MAX_INVOICE_JSON_BYTES,
  MAX_JSON_BYTES,
} from "@townkeep/domain/limits.js";

import { parseJsonBody } from "../middleware/requestBody.js";
import { requirePermission } from "../middleware/requirePermission.js";
import { requireMembership, requireSession } from "../middleware/session.js";
import { createAssetClassesRouter } from "./assetClasses.js";
import { createAssetsRouter } from "./assets.js";
import { createAuthRouter } from "./auth.js";
import { createChecklistItemsRouter } from "./checklistItems.js";
import { createCommentsRouter } from "./comments.js";
import { createConditionRatingsRouter } from "./conditionRatings.js";
import { createConfigRouter } from "./config.js";
import { createCrewsRouter } from "./crews.js";
import { createDashboardRouter } from "./dashboard.js";
import { createDaySheetsRouter } from "./daySheets.js";
import { createDistrictsRouter } from "./districts.js";
import { createEquipmentRouter } from "./equipment.js";
import { createEquipmentUsesRouter } from "./equipmentUses.js";
import { createExportsRouter } from "./exports.js";
import { createHealthRouter } from "./health.js";
import { createImportsRouter } from "./imports.js";
import { createInvitesRouter } from "./invites.js";
import { createInvoicesRouter } from "./invoices.js";
import { createIssuesRouter } from "./issues.js";
import { createLogEntriesRouter } from "./logEntries.js";
import { createMaterialsRouter } from "./materials.js";
import { createMeRouter } from "./me.js";
import { createMediaRouter } from "./media.js";
import { createMembersRouter } from "./members.js";
import { createNotificationsRouter } from "./notifications.js";
import { createOpen311Router } from "./open311.js";
import { createOrganizationsRouter } from "./organizations.js";
import { createOtherHoursRouter } from "./otherHours.js";
import { createOutsideCostsRouter } from "./outsideCosts.js";
import { createPairingsRouter } from "./pairings.js";
import { createPlaceHistoryRouter } from "./placeHistory.js";
import { createProjectsRouter } from "./projects.js";
import { createReportCsvRouter, createReportsRouter } from "./reports.js";
import { createSavedReportsRouter } from "./savedReports.js";
import { createSchedulesRouter } from "./schedules.js";
import { createServerStatusRouter } from "./serverStatus.js";
import { createStatusChangesRouter } from "./statusChanges.js";
import { createStockItemsRouter, createStockMovementsRouter } from "./stock.js";
import {
  createTimesheetApprovalsRouter,
  createTimesheetCsvRouter,
  createTimesheetsRouter,
} from "./timesheets.js";
import { createWorkOrdersRouter } from "./workOrders.js";
import { createWorkTypesRouter } from "./workTypes.js";

/** Every API router as `[path, middleware, router]`. A body is parsed only after authentication. */
export function createApiRouters(context) {
  const anyone = [parseJsonBody(MAX_JSON_BYTES)];
  const signedIn = [requireSession(context), ...anyone];
  const authenticateMember = [requireSession(context), requireMembership];
  const members = [...authenticateMember, ...anyone];

  return [
    ["/healthz", [], createHealthRouter(context)],
    ["/work-orders", members, createWorkOrdersRouter(context)],
    ["/status-changes", members, createStatusChangesRouter(context)],
    ["/log-entries", members, createLogEntriesRouter(context)],
    ["/equipment-uses", members, createEquipmentUsesRouter(context)],
    ["/outside-costs", members, createOutsideCostsRouter(context)],
    ["/projects", members, createProjectsRouter(context)],
    ["/checklist-items", members, createChecklistItemsRouter(context)],
    ["/comments", members, createCommentsRouter(context)],
    ["/materials", members, createMaterialsRouter(context)],
    ["/stock-items", members, createStockItemsRouter(context)],
    ["/stock-movements", members, createStockMovementsRouter(context)],
    ["/media", authenticateMember, createMediaRouter(context)],
    ["/dashboard", members, createDashboardRouter(context)],
    ["/notifications", members, createNotificationsRouter(context)],
    ["/issues", members, createIssuesRouter(context)],
    ["/schedules", members, createSchedulesRouter(context)],
    ["/work-types", members, createWorkTypesRouter(context)],
    ["/districts", members, createDistrictsRouter(context)],
    ["/crews", members, createCrewsRouter(context)],
    ["/assets", members, createAssetsRouter(context)],
    ["/asset-classes", members, createAssetClassesRouter(context)],
    ["/condition-ratings", members, createConditionRatingsRouter(context)],
    ["/equipment", members, createEquipmentRouter(context)],
    ["/members", members, createMembersRouter(context)],
    ["/me", members, createMeRouter(context)],
    [
      "/invoices",
      [
        ...authenticateMember,
        requirePermission("manageInvoices"),
        parseJsonBody(MAX_INVOICE_JSON_BYTES),
      ],
      createInvoicesRouter(context),
    ],
    ["/reports", members, createReportsRouter(context)],
    ["/reports.csv", members, createReportCsvRouter(context)],
    ["/other-hours", members, createOtherHoursRouter(context)],
    ["/timesheets", members, createTimesheetsRouter(context)],
    ["/timesheets.csv", members, createTimesheetCsvRouter(context)],
    ["/timesheet-approvals", members, createTimesheetApprovalsRouter(context)],
    ["/day-sheet", members, createDaySheetsRouter(context)],
    ["/place-history", members, createPlaceHistoryRouter(context)],
    ["/saved-reports", members, createSavedReportsRouter(context)],
    ["/imports", authenticateMember, createImportsRouter(context)],
    ["/export", authenticateMember, createExportsRouter(context)],
    ["/server-status", members, createServerStatusRouter(context)],
    ["/pairings", members, createPairingsRouter(context)],
    ["/open311", [], createOpen311Router(context)],
    ["/organizations", signedIn, createOrganizationsRouter(context)],
    ["/invites", anyone, createInvitesRouter(context)],
    ["/auth", anyone, createAuthRouter(context)],
    ["/config", [], createConfigRouter(context)],
  ];
}
