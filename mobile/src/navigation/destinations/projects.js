import { createLazyScreen } from "../../screens/createLazyScreen";

const ProjectEditorScreen = createLazyScreen("ProjectEditorScreen");
const OutsideCostScreen = createLazyScreen("OutsideCostScreen");

export const PROJECT_DESTINATIONS = [
  {
    name: "Projects",
    path: "projects",
    title: "Projects",
    component: createLazyScreen("ProjectsScreen"),
    permission: "manageWorkOrders",
    icon: "folder",
    menuGroup: "Finance",
    feature: "projects",
  },
  {
    name: "NewProject",
    path: "projects/new",
    title: "Add project",
    component: ProjectEditorScreen,
    permission: "manageWorkOrders",
    isForm: true,
  },
  {
    name: "ProjectDetail",
    path: "projects/:id",
    title: "Project",
    component: createLazyScreen("ProjectDetailScreen"),
    permission: "manageWorkOrders",
  },
  {
    name: "EditProject",
    path: "projects/:id/edit",
    title: "Edit project",
    component: ProjectEditorScreen,
    permission: "manageWorkOrders",
    isForm: true,
  },
  {
    name: "Claim",
    path: "projects/:id/claim",
    title: "Claim",
    component: createLazyScreen("ClaimScreen"),
    permission: "manageWorkOrders",
  },
  {
    name: "NewOutsideCost",
    path: "work-orders/:workOrderId/outside-costs",
    title: "Add outside cost",
    component: OutsideCostScreen,
    permission: "manageOutsideCosts",
    isForm: true,
  },
  {
    name: "EditOutsideCost",
    path: "work-orders/:workOrderId/outside-costs/:id",
    title: "Edit outside cost",
    component: OutsideCostScreen,
    permission: "manageOutsideCosts",
    isForm: true,
  },
];
