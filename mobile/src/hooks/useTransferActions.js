import { useState } from "react";
import { useNavigation } from "@react-navigation/native";

import { useRuntime } from "../services/RuntimeContext";
import { useLocalAction } from "./useAction";
import { useFormat } from "./useFormat";
import { usePermission } from "./useSession";

const FILE_STEMS = {
  assets: "assets",
  equipment: "equipment",
  members: "staff",
  issues: "resident-reports",
  workOrders: "work-orders",
  invoices: "invoices",
};

/**
 * `importAction` and `exportAction` for the list of `kind` under `filters`, as header actions.
 * Assets also have `exportLayerAction`. `setExportArea(bbox)` limits an export to what a map shows.
 */
export function useTransferActions(kind, filters) {
  const { api, services } = useRuntime();
  const navigation = useNavigation();
  const { getToday } = useFormat();
  const isOffice = usePermission("importRecords");
  const [bbox, setExportArea] = useState(null);
  const shareList = (extension, mimeType) =>
    services.documents.shareDownload({
      ...api.describeListDownload(
        kind,
        bbox ? { ...filters, bbox } : filters,
        extension,
      ),
      fileName: `${FILE_STEMS[kind]}-${getToday()}.${extension}`,
      mimeType,
    });
  const exportList = useLocalAction(() => shareList("csv", "text/csv"));
  const exportLayer = useLocalAction(() =>
    shareList("geojson", "application/geo+json"),
  );

  if (!isOffice) return { setExportArea };
  return {
    exportArea: bbox,
    setExportArea,
    importAction: {
      label: "Import",
      icon: "cloud-upload-outline",
      onPress: () => navigation.navigate("Import", { kind }),
    },
    exportAction: {
      label: bbox ? "Export this area" : "Export CSV",
      icon: "download-outline",
      isBusy: exportList.isRunning,
      onPress: exportList.run,
    },
    exportLayerAction: {
      label: "Export GeoJSON",
      icon: "layers-outline",
      isBusy: exportLayer.isRunning,
      onPress: exportLayer.run,
    },
  };
}
