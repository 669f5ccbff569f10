import { lazy } from "react";

import MyHoursScreen from "../../screens/timesheets/MyHoursScreen";
import OtherHoursScreen from "../../screens/timesheets/OtherHoursScreen";

export const TIMESHEET_DESTINATIONS = [
  {
    name: "Timesheets",
    path: "timesheets",
    title: "Timesheets",
    component: lazy(() => import("../../screens/timesheets/TimesheetsScreen")),
    permission: "manageTimesheets",
    icon: "time",
    menuGroup: "Finance",
  },
  {
    name: "MyHours",
    path: "my-hours",
    title: "My hours",
    component: MyHoursScreen,
    permission: "reportFromField",
    icon: "time",
    menuGroup: "Work",
  },
  {
    name: "NewOtherHours",
    path: "other-hours/new",
    title: "Add hours",
    component: OtherHoursScreen,
    isForm: true,
  },
  {
    name: "EditOtherHours",
    path: "other-hours/:id",
    title: "Edit hours",
    component: OtherHoursScreen,
    isForm: true,
  },
];
