import { addDays } from "@townkeep/domain/calendar.js";
import { createInvoiceSchema } from "@townkeep/domain/schemas/invoices.js";
import {
  applyInvoiceAction,
  createInvoice,
} from "@townkeep/server/src/operations/invoices/invoices.js";
import { createSavedReport } from "@townkeep/server/src/operations/reports/savedReports.js";
import { listWorkOrders } from "@townkeep/server/src/queries/workOrders/workOrders.js";

import { seedDamageBill } from "./damageBill.js";
import { seedStock } from "./stock.js";

const PAYMENT_TERM_DAYS = 30;
const DAYS_BETWEEN_ACTIONS = 16;

// `q` finds the kind of work that each party pays for.
const INSURER = {
  billTo: "Granite Ridge Mutual Insurance",
  billToAddress: "Property Claims\n200 Commerce Way\nSpringfield, MA 01199",
  note: "Damage to town property by your insured. The police report is available on request.",
  q: "stop sign",
  orderCount: 1,
};
const UTILITY = {
  billTo: "Deerfield Valley Light & Power",
  billToAddress: "Accounts Payable\n8 Turbine Lane\nAlder Falls, MA 01399",
  note: "Streetlight repairs under the shared maintenance agreement.",
  q: "streetlight",
  orderCount: 6,
};
const SCHOOL_DISTRICT = {
  billTo: "Alder Falls School District",
  billToAddress: "31 School Street\nAlder Falls, MA 01399",
  taxRatePct: 0,
  q: "bench",
  orderCount: 3,
};

// prettier-ignore
const INVOICES = [
  { ...UTILITY, daysAgo: 270, reference: "PO 7718", actionNames: ["issue", "pay"] },
  { ...INSURER, daysAgo: 215, reference: "Claim GR-48113", actionNames: ["issue", "pay"] },
  { ...UTILITY, daysAgo: 180, reference: "PO 7902", actionNames: ["issue", "pay"] },
  { ...SCHOOL_DISTRICT, daysAgo: 140, taxRatePct: 6.25, actionNames: ["issue", "void"] },
  { ...SCHOOL_DISTRICT, daysAgo: 123, actionNames: ["issue", "pay"] },
  { ...INSURER, daysAgo: 52, reference: "Claim GR-50276", actionNames: ["issue"] },
  { ...UTILITY, daysAgo: 18, reference: "PO 8240", orderCount: 20, actionNames: ["issue"] },
];

const DRAFT = {
  ...INSURER,
  daysAgo: 2,
  reference: "Claim GR-51930",
  actionNames: [],
};

// prettier-ignore
const SAVED_REPORTS = [
  { name: "Monthly costs for the select board", measures: ["cost", "count"], groupBy: "category", rollingRange: "last_month" },
  { name: "Crew hours", measures: ["hours"], groupBy: "assignee", rollingRange: "last_30_days" },
  { name: "Costliest assets", measures: ["cost", "count"], groupBy: "asset", rollingRange: "last_12_months" },
];

function seedInvoice(town, { daysAgo, q, orderCount, actionNames, ...fields }) {
  const { context, admin } = town;
  const date = town.setDaysAgo(daysAgo);
  const { items } = listWorkOrders(context.db, admin.orgId, {
    q,
    status: ["completed"],
    uninvoiced: true,
    to: addDays(date, -2),
    limit: orderCount,
    now: context.clock.now(),
  });
  const { record } = createInvoice(
    context,
    admin,
    createInvoiceSchema.parse({
      ...fields,
      workOrderIds: items.map(({ id }) => id),
      dueDate: addDays(date, PAYMENT_TERM_DAYS),
    }),
  );
  for (const [index, actionName] of actionNames.entries()) {
    town.setDaysAgo(daysAgo - index * DAYS_BETWEEN_ACTIONS);
    applyInvoiceAction(context, admin, record.id, actionName);
  }
}

/** Invoices in every status, one of them overdue, the materials list and the office's saved reports. */
export async function seedFinance(town) {
  for (const invoice of INVOICES) seedInvoice(town, invoice);
  seedStock(town);
  await seedDamageBill(town, INSURER);
  seedInvoice(town, DRAFT);
  for (const report of SAVED_REPORTS)
    createSavedReport(town.context, town.supervisor, report);
}
