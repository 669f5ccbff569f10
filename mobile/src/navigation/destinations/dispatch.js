import { createLazyScreen } from "../../screens/createLazyScreen";

const CrewEditorScreen = createLazyScreen("CrewEditorScreen");
const CrewsScreen = createLazyScreen("CrewsScreen");
const WorkTypeEditorScreen = createLazyScreen("WorkTypeEditorScreen");
const WorkTypesScreen = createLazyScreen("WorkTypesScreen");

export const DISPATCH_DESTINATIONS = [
  {
    name: "WorkTypes",
    path: "work-types",
    title: "Work types",
    component: WorkTypesScreen,
    permission: "manageWorkOrders",
  },
  {
    name: "NewWorkType",
    path: "work-types/new",
    title: "Add work type",
    component: WorkTypeEditorScreen,
    permission: "manageWorkOrders",
    isForm: true,
  },
  {
    name: "EditWorkType",
    path: "work-types/:id",
    title: "Edit work type",
    component: WorkTypeEditorScreen,
    permission: "manageWorkOrders",
    isForm: true,
  },
  {
    name: "Districts",
    path: "districts",
    title: "Districts",
    component: createLazyScreen("DistrictsScreen"),
    permission: "manageWorkOrders",
  },
  {
    name: "Crews",
    path: "crews",
    title: "Crews",
    component: CrewsScreen,
    permission: "manageWorkOrders",
  },
  {
    name: "NewCrew",
    path: "crews/new",
    title: "Add crew",
    component: CrewEditorScreen,
    permission: "manageWorkOrders",
    isForm: true,
  },
  {
    name: "EditCrew",
    path: "crews/:id",
    title: "Edit crew",
    component: CrewEditorScreen,
    permission: "manageWorkOrders",
    isForm: true,
  },
];
