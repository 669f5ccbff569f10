import ReportProblemScreen from "../../screens/field/ReportProblemScreen";
import StartJobScreen from "../../screens/field/StartJobScreen";
import ConvertIssueScreen from "../../screens/office/issues/ConvertIssueScreen";
import InboxScreen from "../../screens/office/issues/InboxScreen";
import IssueDetailScreen from "../../screens/office/issues/IssueDetailScreen";
import EditLogEntryScreen from "../../screens/work/EditLogEntryScreen";
import EquipmentUseScreen from "../../screens/work/EquipmentUseScreen";
import HomeScreen from "../../screens/work/HomeScreen";
import LogWorkScreen from "../../screens/work/LogWorkScreen";
import WorkOrderDetailScreen from "../../screens/work/WorkOrderDetailScreen";
import WorkOrderEditorScreen from "../../screens/work/WorkOrderEditorScreen";
import WorkOrdersScreen from "../../screens/work/WorkOrdersScreen";
import { createLazyScreen } from "../../screens/createLazyScreen";

const BoardScreen = createLazyScreen("BoardScreen");
const CorrectIssueScreen = createLazyScreen("CorrectIssueScreen");
const ScheduleDetailScreen = createLazyScreen("ScheduleDetailScreen");
const ScheduleEditorScreen = createLazyScreen("ScheduleEditorScreen");
const SchedulesScreen = createLazyScreen("SchedulesScreen");

export const WORK_DESTINATIONS = [
  {
    name: "Home",
    // Not "", which would give /app: a URL outside the service worker's scope of /app/.
    path: "home",
    title: "Home",
    component: HomeScreen,
    icon: "home",
    menuGroup: "Work",
    tabLabel: "Home",
  },
  {
    name: "Inbox",
    path: "inbox",
    title: "Inbox",
    component: InboxScreen,
    permission: "triageIssues",
    icon: "file-tray",
    menuGroup: "Work",
    tabLabel: "Inbox",
  },
  {
    name: "TakeReport",
    path: "inbox/new",
    title: "Take a report",
    component: ReportProblemScreen,
    permission: "triageIssues",
    isForm: true,
  },
  {
    name: "IssueDetail",
    path: "inbox/:id",
    title: "Resident report",
    component: IssueDetailScreen,
    permission: "triageIssues",
  },
  {
    name: "ConvertIssue",
    path: "inbox/:id/convert",
    title: "Convert to work order",
    component: ConvertIssueScreen,
    permission: "triageIssues",
    isForm: true,
  },
  {
    name: "CorrectIssue",
    path: "inbox/:id/correct",
    title: "Correct report",
    component: CorrectIssueScreen,
    permission: "triageIssues",
    isForm: true,
  },
  {
    name: "WorkOrders",
    path: "work-orders",
    title: "Work orders",
    component: WorkOrdersScreen,
    icon: "construct",
    menuGroup: "Work",
    tabLabel: "Work orders",
  },
  {
    name: "NewWorkOrder",
    path: "work-orders/new",
    title: "New work order",
    component: WorkOrderEditorScreen,
    permission: "manageWorkOrders",
    isForm: true,
  },
  {
    name: "WorkOrderDetail",
    path: "work-orders/:id",
    title: "Work order",
    component: WorkOrderDetailScreen,
  },
  {
    name: "EditWorkOrder",
    path: "work-orders/:id/edit",
    title: "Edit work order",
    component: WorkOrderEditorScreen,
    permission: "manageWorkOrders",
    isForm: true,
  },
  {
    name: "LogWork",
    path: "work-orders/:workOrderId/log",
    title: "Log work",
    component: LogWorkScreen,
    isForm: true,
  },
  {
    name: "EditLogEntry",
    path: "work-orders/:workOrderId/log/:id",
    title: "Edit log entry",
    component: EditLogEntryScreen,
    isForm: true,
  },
  {
    name: "AllocateEquipment",
    path: "work-orders/:workOrderId/equipment",
    title: "Allocate equipment",
    component: EquipmentUseScreen,
    isForm: true,
  },
  {
    name: "EditEquipmentUse",
    path: "work-orders/:workOrderId/equipment/:id",
    title: "Edit equipment use",
    component: EquipmentUseScreen,
    isForm: true,
  },
  {
    name: "Board",
    path: "board",
    title: "Week board",
    component: BoardScreen,
    permission: "manageWorkOrders",
    icon: "calendar",
    menuGroup: "Work",
    tabLabel: "Board",
  },
  {
    name: "DaySheets",
    path: "day-sheets",
    title: "Day sheets",
    component: createLazyScreen("DaySheetsScreen"),
    permission: "manageWorkOrders",
  },
  {
    name: "Schedules",
    path: "schedules",
    title: "Schedules",
    component: SchedulesScreen,
    permission: "manageWorkOrders",
    icon: "repeat",
    menuGroup: "Work",
  },
  {
    name: "NewSchedule",
    path: "schedules/new",
    title: "New schedule",
    component: ScheduleEditorScreen,
    permission: "manageWorkOrders",
    isForm: true,
  },
  {
    name: "ScheduleDetail",
    path: "schedules/:id",
    title: "Schedule",
    component: ScheduleDetailScreen,
    permission: "manageWorkOrders",
  },
  {
    name: "EditSchedule",
    path: "schedules/:id/edit",
    title: "Edit schedule",
    component: ScheduleEditorScreen,
    permission: "manageWorkOrders",
    isForm: true,
  },
  {
    name: "StartJob",
    path: "start-a-job",
    title: "Start a job",
    component: StartJobScreen,
    permission: "reportFromField",
    isForm: true,
  },
  {
    name: "ReportProblem",
    path: "report-a-problem",
    title: "Report a problem",
    component: ReportProblemScreen,
    permission: "reportFromField",
    icon: "megaphone",
    menuGroup: "Work",
    isForm: true,
  },
];
