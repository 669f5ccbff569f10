/**
 * The screens that a browser downloads on demand, so none that a field worker needs offline. They
 * are one chunk, because Metro loads the modules that several chunks share with the first screen.
 */
export { default as InvoiceDetailScreen } from "./admin/InvoiceDetailScreen";
export { default as InvoiceEditorScreen } from "./admin/InvoiceEditorScreen";
export { default as InvoicesScreen } from "./admin/InvoicesScreen";
export { default as NewInvoiceScreen } from "./admin/NewInvoiceScreen";
export { default as OrganizationSettingsScreen } from "./admin/OrganizationSettingsScreen";
export { default as PairingsScreen } from "./admin/PairingsScreen";
export { default as RestoreChecklistScreen } from "./admin/RestoreChecklistScreen";
export { default as CreateOrganizationScreen } from "./auth/CreateOrganizationScreen";
export { default as AssetClassEditorScreen } from "./office/assets/AssetClassEditorScreen";
export { default as AssetClassesScreen } from "./office/assets/AssetClassesScreen";
export { default as AssetDetailScreen } from "./office/assets/AssetDetailScreen";
export { default as AssetEditorScreen } from "./office/assets/AssetEditorScreen";
export { default as AssetsScreen } from "./office/assets/AssetsScreen";
export { default as BoardScreen } from "./office/planning/BoardScreen";
export { default as CorrectIssueScreen } from "./office/issues/CorrectIssueScreen";
export { default as CrewEditorScreen } from "./office/planning/CrewEditorScreen";
export { default as CrewsScreen } from "./office/planning/CrewsScreen";
export { default as DaySheetsScreen } from "./office/planning/DaySheetsScreen";
export { default as DistrictsScreen } from "./office/reports/DistrictsScreen";
export { default as EquipmentDetailScreen } from "./office/equipment/EquipmentDetailScreen";
export { default as EquipmentEditorScreen } from "./office/equipment/EquipmentEditorScreen";
export { default as EquipmentScreen } from "./office/equipment/EquipmentScreen";
export { default as MemberEditorScreen } from "./office/MemberEditorScreen";
export { default as OutsideCostScreen } from "./office/OutsideCostScreen";
export { default as PlaceHistoryScreen } from "./office/PlaceHistoryScreen";
export { default as ReportOrdersScreen } from "./office/reports/ReportOrdersScreen";
export { default as ReportsScreen } from "./office/reports/ReportsScreen";
export { default as SavedReportsScreen } from "./office/reports/SavedReportsScreen";
export { default as ScheduleDetailScreen } from "./office/planning/ScheduleDetailScreen";
export { default as ScheduleEditorScreen } from "./office/planning/ScheduleEditorScreen";
export { default as SchedulesScreen } from "./office/planning/SchedulesScreen";
export { default as StaffScreen } from "./office/StaffScreen";
export { default as StockItemDetailScreen } from "./office/StockItemDetailScreen";
export { default as StockItemEditorScreen } from "./office/StockItemEditorScreen";
export { default as StockItemsScreen } from "./office/StockItemsScreen";
export { default as TypedMaterialsScreen } from "./office/TypedMaterialsScreen";
export { default as WorkTypeEditorScreen } from "./office/planning/WorkTypeEditorScreen";
export { default as WorkTypesScreen } from "./office/planning/WorkTypesScreen";
export { default as ClaimScreen } from "./projects/ClaimScreen";
export { default as ProjectDetailScreen } from "./projects/ProjectDetailScreen";
export { default as ProjectEditorScreen } from "./projects/ProjectEditorScreen";
export { default as ProjectsScreen } from "./projects/ProjectsScreen";
export { default as TimesheetsScreen } from "./timesheets/TimesheetsScreen";
