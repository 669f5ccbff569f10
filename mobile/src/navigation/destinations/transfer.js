import { lazy } from "react";

export const TRANSFER_DESTINATIONS = [
  {
    name: "Import",
    path: "import/:kind",
    title: "Import",
    component: lazy(() => import("../../screens/office/ImportScreen")),
    permission: "importRecords",
    isForm: true,
  },
];
