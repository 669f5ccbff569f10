import { createLazyScreen } from "../../screens/createLazyScreen";

const StockItemEditorScreen = createLazyScreen("StockItemEditorScreen");

export const STOCK_DESTINATIONS = [
  {
    name: "StockItems",
    path: "materials",
    title: "Materials",
    component: createLazyScreen("StockItemsScreen"),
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
    component: createLazyScreen("TypedMaterialsScreen"),
    permission: "manageWorkOrders",
  },
  {
    name: "StockItemDetail",
    path: "materials/:id",
    title: "Material",
    component: createLazyScreen("StockItemDetailScreen"),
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
