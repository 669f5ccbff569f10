import AssetDetailScreen from "../../screens/office/AssetDetailScreen";
import AssetEditorScreen from "../../screens/office/AssetEditorScreen";
import AssetsScreen from "../../screens/office/AssetsScreen";
import EquipmentDetailScreen from "../../screens/office/EquipmentDetailScreen";
import EquipmentEditorScreen from "../../screens/office/EquipmentEditorScreen";
import EquipmentScreen from "../../screens/office/EquipmentScreen";
import MemberEditorScreen from "../../screens/office/MemberEditorScreen";
import StaffScreen from "../../screens/office/StaffScreen";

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
