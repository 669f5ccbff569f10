/**
 * The one table of signed-in screens, from which the navigators, the menus and the URLs are built.
 *
 * @typedef {object} Destination
 * @property {string} name
 * @property {string} path The URL under /app/.
 * @property {string} title
 * @property {Function} [component] Home, or a screen from createLazyScreen.
 * @property {Function} [getComponent] Requires any other screen, which the start then need not evaluate.
 * @property {string} [permission] Without it, the screen is for every role.
 * @property {string} [icon] An Ionicons name that has an "-outline" variant.
 * @property {string} [menuGroup] Lists it in the drawer, under one of MENU_GROUPS.
 * @property {string} [feature] Keeps it out of the drawer until the organization uses that feature.
 * @property {string} [tabLabel] Makes it a bottom tab.
 * @property {boolean} [isForm] The menu replaces it rather than covering it, so it can ask first.
 */
import { hasPermission } from "@townkeep/domain/permissions.js";

import { ACCOUNT_DESTINATIONS } from "./account";
import { COMMENT_DESTINATIONS } from "./comments";
import { DISPATCH_DESTINATIONS } from "./dispatch";
import { FINANCE_DESTINATIONS } from "./finance";
import { PROJECT_DESTINATIONS } from "./projects";
import { RECORD_DESTINATIONS } from "./records";
import { STOCK_DESTINATIONS } from "./stock";
import { TIMESHEET_DESTINATIONS } from "./timesheets";
import { TRANSFER_DESTINATIONS } from "./transfer";
import { WORK_DESTINATIONS } from "./work";

export const MENU_GROUPS = ["Work", "Records", "Finance", "Account"];

export const DESTINATIONS = [
  ...WORK_DESTINATIONS,
  ...COMMENT_DESTINATIONS,
  ...RECORD_DESTINATIONS,
  ...DISPATCH_DESTINATIONS,
  ...PROJECT_DESTINATIONS,
  ...STOCK_DESTINATIONS,
  ...TIMESHEET_DESTINATIONS,
  ...FINANCE_DESTINATIONS,
  ...TRANSFER_DESTINATIONS,
  ...ACCOUNT_DESTINATIONS,
];

export function listDestinations(member) {
  return DESTINATIONS.filter(
    ({ permission }) => !permission || hasPermission(member, permission),
  );
}
