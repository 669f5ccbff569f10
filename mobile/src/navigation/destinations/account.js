import NotificationsScreen from "../../screens/account/NotificationsScreen";
import SettingsScreen from "../../screens/account/SettingsScreen";
import EditProblemScreen from "../../screens/field/EditProblemScreen";
import UnsentWorkScreen from "../../screens/field/UnsentWorkScreen";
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
    component: NotificationsScreen,
    icon: "notifications",
    menuGroup: "Account",
  },
  {
    name: "UnsentWork",
    path: "unsent",
    title: "Unsent work",
    component: UnsentWorkScreen,
    icon: "cloud-upload",
    menuGroup: "Account",
  },
  {
    name: "EditProblem",
    path: "unsent/:id",
    title: "Edit report",
    component: EditProblemScreen,
    isForm: true,
  },
  {
    name: "Settings",
    path: "settings",
    title: "Settings",
    component: SettingsScreen,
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
