/** Every table of the database is in one of these two lists, which a test checks. */

/** Each needs a rowid and, but for organizations, an org_id column. */
export const EXPORTED_TABLES = [
  "organizations",
  "members",
  "rate_history",
  "assets",
  "equipment",
  "issues",
  "issue_updates",
  "work_types",
  "crews",
  "work_orders",
  "status_changes",
  "checklist_items",
  "comments",
  "log_entries",
  "equipment_uses",
  "schedules",
  "schedule_orders",
  "notifications",
  "invoices",
  "saved_reports",
  "pairings",
  "media",
  "restores",
  "audit_log",
];

export const OMITTED_TABLES = {
  credentials: ["accounts", "sessions", "one_time_codes"],
  deliveryAndSyncState: [
    "database_identity",
    "mail_queue",
    "outcome_mails",
    "record_ids",
    "field_times",
    "unassignments",
  ],
  derivedFromExportedTables: [
    "assets_search",
    "issues_search",
    "work_orders_search",
    "work_order_assignees",
    "work_order_counts",
    "work_order_days",
    "cost_lines",
    "cost_subtotals",
    "materials",
    "material_uses",
    "media_links",
  ],
};
