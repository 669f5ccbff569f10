import HomeScreen from "../../screens/work/HomeScreen";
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
    component: createLazyScreen("InboxScreen"),
    permission: "triageIssues",
    icon: "file-tray",
    menuGroup: "Work",
    tabLabel: "Inbox",
  },
  {
    name: "TakeReport",
    path: "inbox/new",
    title: "Take a report",
    getComponent: () =>
      require("../../screens/field/ReportProblemScreen").default,
    permission: "triageIssues",
    isForm: true,
  },
  {
    name: "IssueDetail",
    path: "inbox/:id",
    title: "Resident report",
    component: createLazyScreen("IssueDetailScreen"),
    permission: "triageIssues",
  },
  {
    name: "ConvertIssue",
    path: "inbox/:id/convert",
    title: "Convert to work order",
    component: createLazyScreen("ConvertIssueScreen"),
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
    getComponent: () => require("../../screens/work/WorkOrdersScreen").default,
    icon: "construct",
    menuGroup: "Work",
    tabLabel: "Work orders",
  },
  {
    name: "NewWorkOrder",
    path: "work-orders/new",
    title: "New work order",
    component: createLazyScreen("WorkOrderEditorScreen"),
    permission: "manageWorkOrders",
    isForm: true,
  },
  {
    name: "WorkOrderDetail",
    path: "work-orders/:id",
    title: "Work order",
    getComponent: () =>
      require("../../screens/work/WorkOrderDetailScreen").default,
  },
  {
    name: "EditWorkOrder",
    path: "work-orders/:id/edit",
    title: "Edit work order",
    component: createLazyScreen("WorkOrderEditorScreen"),
    permission: "manageWorkOrders",
    isForm: true,
  },
  {
    name: "LogWork",
    path: "work-orders/:workOrderId/log",
    title: "Log work",
    getComponent: () => require("../../screens/work/LogWorkScreen").default,
    isForm: true,
  },
  {
    name: "EditLogEntry",
    path: "work-orders/:workOrderId/log/:id",
    title: "Edit log entry",
    getComponent: () =>
      require("../../screens/work/EditLogEntryScreen").default,
    isForm: true,
  },
  {
    name: "AllocateEquipment",
    path: "work-orders/:workOrderId/equipment",
    title: "Allocate equipment",
    getComponent: () =>
      require("../../screens/work/EquipmentUseScreen").default,
    isForm: true,
  },
  {
    name: "EditEquipmentUse",
    path: "work-orders/:workOrderId/equipment/:id",
    title: "Edit equipment use",
    getComponent: () =>
      require("../../screens/work/EquipmentUseScreen").default,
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
    getComponent: () => require("../../screens/field/StartJobScreen").default,
    permission: "reportFromField",
    isForm: true,
  },
  {
    name: "ReportProblem",
    path: "report-a-problem",
    title: "Report a problem",
    getComponent: () =>
      require("../../screens/field/ReportProblemScreen").default,
    permission: "reportFromField",
    icon: "megaphone",
    menuGroup: "Work",
    isForm: true,
  },
];
