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
export { default as AssetClassEditorScreen } from "./office/AssetClassEditorScreen";
export { default as AssetClassesScreen } from "./office/AssetClassesScreen";
export { default as AssetDetailScreen } from "./office/AssetDetailScreen";
export { default as AssetEditorScreen } from "./office/AssetEditorScreen";
export { default as AssetsScreen } from "./office/AssetsScreen";
export { default as BoardScreen } from "./office/BoardScreen";
export { default as CorrectIssueScreen } from "./office/CorrectIssueScreen";
export { default as CrewEditorScreen } from "./office/CrewEditorScreen";
export { default as CrewsScreen } from "./office/CrewsScreen";
export { default as DaySheetsScreen } from "./office/DaySheetsScreen";
export { default as DistrictsScreen } from "./office/DistrictsScreen";
export { default as EquipmentDetailScreen } from "./office/EquipmentDetailScreen";
export { default as EquipmentEditorScreen } from "./office/EquipmentEditorScreen";
export { default as EquipmentScreen } from "./office/EquipmentScreen";
export { default as MemberEditorScreen } from "./office/MemberEditorScreen";
export { default as OutsideCostScreen } from "./office/OutsideCostScreen";
export { default as PlaceHistoryScreen } from "./office/PlaceHistoryScreen";
export { default as ReportOrdersScreen } from "./office/ReportOrdersScreen";
export { default as ReportsScreen } from "./office/ReportsScreen";
export { default as SavedReportsScreen } from "./office/SavedReportsScreen";
export { default as ScheduleDetailScreen } from "./office/ScheduleDetailScreen";
export { default as ScheduleEditorScreen } from "./office/ScheduleEditorScreen";
export { default as SchedulesScreen } from "./office/SchedulesScreen";
export { default as StaffScreen } from "./office/StaffScreen";
export { default as StockItemDetailScreen } from "./office/StockItemDetailScreen";
export { default as StockItemEditorScreen } from "./office/StockItemEditorScreen";
export { default as StockItemsScreen } from "./office/StockItemsScreen";
export { default as TypedMaterialsScreen } from "./office/TypedMaterialsScreen";
export { default as WorkTypeEditorScreen } from "./office/WorkTypeEditorScreen";
export { default as WorkTypesScreen } from "./office/WorkTypesScreen";
export { default as ClaimScreen } from "./projects/ClaimScreen";
export { default as ProjectDetailScreen } from "./projects/ProjectDetailScreen";
export { default as ProjectEditorScreen } from "./projects/ProjectEditorScreen";
export { default as ProjectsScreen } from "./projects/ProjectsScreen";
export { default as TimesheetsScreen } from "./timesheets/TimesheetsScreen";
