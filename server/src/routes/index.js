import {
  MAX_INVOICE_JSON_BYTES,
  MAX_JSON_BYTES,
} from "@townkeep/domain/limits.js";

import { parseJsonBody } from "../middleware/requestBody.js";
import { requirePermission } from "../middleware/requirePermission.js";
import { requireMembership, requireSession } from "../middleware/session.js";
import { createAssetClassesRouter } from "./assets/assetClasses.js";
import { createAssetsRouter } from "./assets/assets.js";
import { createAuthRouter } from "./accounts/auth.js";
import { createChecklistItemsRouter } from "./workOrders/checklistItems.js";
import { createCommentsRouter } from "./comments.js";
import { createConditionRatingsRouter } from "./assets/conditionRatings.js";
import { createConfigRouter } from "./config.js";
import { createCrewsRouter } from "./planning/crews.js";
import { createDashboardRouter } from "./dashboard.js";
import { createDaySheetsRouter } from "./planning/daySheets.js";
import { createDistrictsRouter } from "./reports/districts.js";
import { createEquipmentRouter } from "./equipment.js";
import { createEquipmentUsesRouter } from "./workLog/equipmentUses.js";
import { createExportsRouter } from "./exports.js";
import { createHealthRouter } from "./health.js";
import { createImportsRouter } from "./imports.js";
import { createInvitesRouter } from "./accounts/invites.js";
import { createInvoicesRouter } from "./invoices.js";
import { createIssuesRouter } from "./issues/issues.js";
import { createLogEntriesRouter } from "./workLog/logEntries.js";
import { createMaterialsRouter } from "./stock/materials.js";
import { createMeRouter } from "./accounts/me.js";
import { createMediaRouter } from "./media.js";
import { createMembersRouter } from "./accounts/members.js";
import { createNotificationsRouter } from "./notifications.js";
import { createOpen311Router } from "./open311.js";
import { createOrganizationsRouter } from "./accounts/organizations.js";
import { createOtherHoursRouter } from "./timesheets/otherHours.js";
import { createOutsideCostsRouter } from "./costs/outsideCosts.js";
import { createPairingsRouter } from "./issues/pairings.js";
import { createPlaceHistoryRouter } from "./placeHistory.js";
import { createProjectsRouter } from "./costs/projects.js";
import {
  createReportCsvRouter,
  createReportsRouter,
} from "./reports/reports.js";
import { createSavedReportsRouter } from "./reports/savedReports.js";
import { createSchedulesRouter } from "./planning/schedules.js";
import { createServerStatusRouter } from "./serverStatus.js";
import { createStatusChangesRouter } from "./workOrders/statusChanges.js";
import {
  createStockItemsRouter,
  createStockMovementsRouter,
} from "./stock/stock.js";
import {
  createTimesheetApprovalsRouter,
  createTimesheetCsvRouter,
  createTimesheetsRouter,
} from "./timesheets/timesheets.js";
import { createWorkOrdersRouter } from "./workOrders/workOrders.js";
import { createWorkTypesRouter } from "./planning/workTypes.js";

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
