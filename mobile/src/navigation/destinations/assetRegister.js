import { createLazyScreen } from "../../screens/createLazyScreen";

const AssetClassEditorScreen = createLazyScreen("AssetClassEditorScreen");
const AssetClassesScreen = createLazyScreen("AssetClassesScreen");

export const ASSET_REGISTER_DESTINATIONS = [
  {
    name: "AssetClasses",
    path: "asset-classes",
    title: "Asset classes",
    component: AssetClassesScreen,
    permission: "manageAssets",
  },
  {
    name: "NewAssetClass",
    path: "asset-classes/new",
    title: "Add asset class",
    component: AssetClassEditorScreen,
    permission: "manageAssets",
    isForm: true,
  },
  {
    name: "EditAssetClass",
    path: "asset-classes/:id",
    title: "Edit asset class",
    component: AssetClassEditorScreen,
    permission: "manageAssets",
    isForm: true,
  },
  {
    name: "FindAssets",
    path: "field-assets",
    title: "Find an asset",
    getComponent: () => require("../../screens/field/FindAssetsScreen").default,
  },
  {
    name: "AddFieldAsset",
    path: "field-assets/new",
    title: "Add a missing asset",
    getComponent: () =>
      require("../../screens/field/AddFieldAssetScreen").default,
    isForm: true,
  },
  {
    name: "FieldAsset",
    path: "field-assets/:id",
    title: "Asset",
    getComponent: () => require("../../screens/field/FieldAssetScreen").default,
  },
];
