import { createLazyScreen } from "../../screens/createLazyScreen";

export const TIMESHEET_DESTINATIONS = [
  {
    name: "Timesheets",
    path: "timesheets",
    title: "Timesheets",
    component: createLazyScreen("TimesheetsScreen"),
    permission: "manageTimesheets",
    icon: "time",
    menuGroup: "Finance",
    feature: "timesheets",
  },
  {
    name: "MyHours",
    path: "my-hours",
    title: "My hours",
    getComponent: () =>
      require("../../screens/timesheets/MyHoursScreen").default,
    permission: "reportFromField",
    icon: "time",
    menuGroup: "Work",
    feature: "timesheets",
  },
  {
    name: "NewOtherHours",
    path: "other-hours/new",
    title: "Add hours",
    getComponent: () =>
      require("../../screens/timesheets/OtherHoursScreen").default,
    isForm: true,
  },
  {
    name: "EditOtherHours",
    path: "other-hours/:id",
    title: "Edit hours",
    getComponent: () =>
      require("../../screens/timesheets/OtherHoursScreen").default,
    isForm: true,
  },
];
