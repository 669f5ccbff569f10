import { lazy } from "react";

const StockItemEditorScreen = lazy(
  () => import("../../screens/office/StockItemEditorScreen"),
);

export const STOCK_DESTINATIONS = [
  {
    name: "StockItems",
    path: "materials",
    title: "Materials",
    component: lazy(() => import("../../screens/office/StockItemsScreen")),
    permission: "manageWorkOrders",
  },
  {
    name: "NewStockItem",
    path: "materials/new",
    title: "Add material",
    component: StockItemEditorScreen,
    permission: "manageWorkOrders",
    isForm: true,
  },
  {
    name: "TypedMaterials",
    path: "materials/typed",
    title: "Typed materials",
    component: lazy(() => import("../../screens/office/TypedMaterialsScreen")),
    permission: "manageWorkOrders",
  },
  {
    name: "StockItemDetail",
    path: "materials/:id",
    title: "Material",
    component: lazy(() => import("../../screens/office/StockItemDetailScreen")),
    permission: "manageWorkOrders",
  },
  {
    name: "EditStockItem",
    path: "materials/:id/edit",
    title: "Edit material",
    component: StockItemEditorScreen,
    permission: "manageWorkOrders",
    isForm: true,
  },
];
