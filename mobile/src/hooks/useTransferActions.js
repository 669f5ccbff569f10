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

/** `{ importAction, exportAction }` for the list of `kind` under `filters`, as header actions. */
export function useTransferActions(kind, filters) {
  const { api, services } = useRuntime();
  const navigation = useNavigation();
  const { getToday } = useFormat();
  const isOffice = usePermission("importRecords");
  const exportList = useLocalAction(() =>
    services.documents.shareDownload({
      ...api.describeListDownload(kind, filters),
      fileName: `${FILE_STEMS[kind]}-${getToday()}.csv`,
      mimeType: "text/csv",
    }),
  );

  if (!isOffice) return {};
  return {
    importAction: {
      label: "Import",
      icon: "cloud-upload-outline",
      onPress: () => navigation.navigate("Import", { kind }),
    },
    exportAction: {
      label: "Export CSV",
      icon: "download-outline",
      isBusy: exportList.isRunning,
      onPress: exportList.run,
    },
  };
}
