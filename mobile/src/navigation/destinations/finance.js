import { lazy } from "react";

export const FINANCE_DESTINATIONS = [
  {
    name: "Invoices",
    path: "invoices",
    title: "Invoices",
    component: lazy(() => import("../../screens/admin/InvoicesScreen")),
    permission: "manageInvoices",
    icon: "receipt",
    menuGroup: "Finance",
  },
  {
    name: "NewInvoice",
    path: "invoices/new",
    title: "New invoice",
    component: lazy(() => import("../../screens/admin/NewInvoiceScreen")),
    permission: "manageInvoices",
  },
  {
    name: "InvoiceDetail",
    path: "invoices/:id",
    title: "Invoice",
    component: lazy(() => import("../../screens/admin/InvoiceDetailScreen")),
    permission: "manageInvoices",
  },
  {
    name: "EditInvoice",
    path: "invoices/:id/edit",
    title: "Edit invoice details",
    component: lazy(() => import("../../screens/admin/InvoiceEditorScreen")),
    permission: "manageInvoices",
    isForm: true,
  },
  {
    name: "Reports",
    path: "reports",
    title: "Reports",
    component: lazy(() => import("../../screens/office/ReportsScreen")),
    permission: "runReports",
    icon: "bar-chart",
    menuGroup: "Finance",
    tabLabel: "Reports",
  },
  {
    name: "ReportOrders",
    path: "reports/orders",
    title: "Work orders in a report",
    component: lazy(() => import("../../screens/office/ReportOrdersScreen")),
    permission: "runReports",
  },
  {
    name: "SavedReports",
    path: "reports/saved",
    title: "Saved reports",
    component: lazy(() => import("../../screens/office/SavedReportsScreen")),
    permission: "runReports",
  },
];
