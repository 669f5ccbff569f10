import { createLazyScreen } from "../../screens/createLazyScreen";
import { ASSET_REGISTER_DESTINATIONS } from "./assetRegister";

const AssetDetailScreen = createLazyScreen("AssetDetailScreen");
const AssetEditorScreen = createLazyScreen("AssetEditorScreen");
const AssetsScreen = createLazyScreen("AssetsScreen");
const EquipmentDetailScreen = createLazyScreen("EquipmentDetailScreen");
const EquipmentEditorScreen = createLazyScreen("EquipmentEditorScreen");
const EquipmentScreen = createLazyScreen("EquipmentScreen");
const MemberEditorScreen = createLazyScreen("MemberEditorScreen");
const StaffScreen = createLazyScreen("StaffScreen");

export const RECORD_DESTINATIONS = [
  {
    name: "Assets",
    path: "assets",
    title: "Assets",
    component: AssetsScreen,
    permission: "manageAssets",
    icon: "cube",
    menuGroup: "Records",
  },
  {
    name: "NewAsset",
    path: "assets/new",
    title: "Add an asset",
    component: AssetEditorScreen,
    permission: "manageAssets",
    isForm: true,
  },
  {
    name: "AssetDetail",
    path: "assets/:id",
    title: "Asset",
    component: AssetDetailScreen,
    permission: "manageAssets",
  },
  {
    name: "EditAsset",
    path: "assets/:id/edit",
    title: "Edit asset",
    component: AssetEditorScreen,
    permission: "manageAssets",
    isForm: true,
  },
  ...ASSET_REGISTER_DESTINATIONS,
  {
    name: "Equipment",
    path: "equipment",
    title: "Equipment",
    component: EquipmentScreen,
    permission: "manageEquipment",
    icon: "bus",
    menuGroup: "Records",
  },
  {
    name: "NewEquipment",
    path: "equipment/new",
    title: "Add equipment",
    component: EquipmentEditorScreen,
    permission: "manageEquipment",
    isForm: true,
  },
  {
    name: "EquipmentDetail",
    path: "equipment/:id",
    title: "Equipment",
    component: EquipmentDetailScreen,
    permission: "manageEquipment",
  },
  {
    name: "EditEquipment",
    path: "equipment/:id/edit",
    title: "Edit equipment",
    component: EquipmentEditorScreen,
    permission: "manageEquipment",
    isForm: true,
  },
  {
    name: "Staff",
    path: "staff",
    title: "Staff",
    component: StaffScreen,
    permission: "manageFieldStaff",
    icon: "people",
    menuGroup: "Records",
  },
  {
    name: "NewMember",
    path: "staff/new",
    title: "Add staff member",
    component: MemberEditorScreen,
    permission: "manageFieldStaff",
    isForm: true,
  },
  {
    name: "EditMember",
    path: "staff/:id",
    title: "Edit staff member",
    component: MemberEditorScreen,
    permission: "manageFieldStaff",
    isForm: true,
  },
];
