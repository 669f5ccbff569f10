import { createLazyScreen } from "../../screens/createLazyScreen";

const OrganizationSettingsScreen = createLazyScreen(
  "OrganizationSettingsScreen",
);
const PairingsScreen = createLazyScreen("PairingsScreen");
const RestoreChecklistScreen = createLazyScreen("RestoreChecklistScreen");

export const ACCOUNT_DESTINATIONS = [
  {
    name: "Notifications",
    path: "notifications",
    title: "Notifications",
    getComponent: () =>
      require("../../screens/account/NotificationsScreen").default,
    icon: "notifications",
    menuGroup: "Account",
  },
  {
    name: "UnsentWork",
    path: "unsent",
    title: "Unsent work",
    getComponent: () => require("../../screens/field/UnsentWorkScreen").default,
    icon: "cloud-upload",
    menuGroup: "Account",
  },
  {
    name: "EditProblem",
    path: "unsent/:id",
    title: "Edit report",
    getComponent: () =>
      require("../../screens/field/EditProblemScreen").default,
    isForm: true,
  },
  {
    name: "Settings",
    path: "settings",
    title: "Settings",
    getComponent: () => require("../../screens/account/SettingsScreen").default,
    icon: "settings",
    menuGroup: "Account",
  },
  {
    name: "OrganizationSettings",
    path: "settings/organization",
    title: "Organization settings",
    component: OrganizationSettingsScreen,
    permission: "manageOrganization",
    isForm: true,
  },
  {
    name: "Pairings",
    path: "settings/pairings",
    title: "Residents' apps",
    component: PairingsScreen,
    permission: "manageOrganization",
  },
  {
    name: "RestoreChecklist",
    path: "settings/restore",
    title: "After the restore",
    component: RestoreChecklistScreen,
    permission: "manageOrganization",
    isForm: true,
  },
];
