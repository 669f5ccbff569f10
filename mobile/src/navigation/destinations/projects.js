import { lazy } from "react";

const ProjectEditorScreen = lazy(
  () => import("../../screens/projects/ProjectEditorScreen"),
);
const OutsideCostScreen = lazy(
  () => import("../../screens/office/OutsideCostScreen"),
);

export const PROJECT_DESTINATIONS = [
  {
    name: "Projects",
    path: "projects",
    title: "Projects",
    component: lazy(() => import("../../screens/projects/ProjectsScreen")),
    permission: "manageWorkOrders",
    icon: "folder",
    menuGroup: "Finance",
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
    component: lazy(() => import("../../screens/projects/ProjectDetailScreen")),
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
    component: lazy(() => import("../../screens/projects/ClaimScreen")),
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
