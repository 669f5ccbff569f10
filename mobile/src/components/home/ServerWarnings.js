import { useEffect } from "react";
import { useNavigation } from "@react-navigation/native";
import { formatCount, formatNumber } from "@townkeep/domain/format.js";

import { useApiQuery } from "../../hooks/useApiQuery";
import { useFormat } from "../../hooks/useFormat";
import Banner from "../ui/Banner";

const MEGABYTE = 1024 * 1024;

function listMessages(status, formatDateTime) {
  const { failingBackup, failingMail, lowDataDisk, lowBackupDisk } = status;
  // The two directories often share a disk.
  const lowDisk = lowDataDisk ?? lowBackupDisk;
  return [
    failingBackup &&
      `Backups have been failing since ${formatDateTime(failingBackup.since)}.`,
    failingMail &&
      `E-mail has been failing since ${formatDateTime(failingMail.since)}, and ${formatCount(failingMail.count, "message is", "messages are")} waiting.`,
    lowDisk &&
      `The ${lowDataDisk ? "server's" : "backup"} disk is nearly full, with ${formatNumber(Math.floor(lowDisk.freeBytes / MEGABYTE))} MB left.`,
  ].filter(Boolean);
}

/** For administrators. It also opens the checklist once for each restore that needs one. */
export default function ServerWarnings() {
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const status = useApiQuery("getServerStatus").data;
  const restoreId = status?.unconfirmedRestore?.id;

  useEffect(() => {
    if (restoreId && navigation.isFocused())
      navigation.navigate("RestoreChecklist");
  }, [navigation, restoreId]);

  if (!status) return null;
  return (
    <>
      {restoreId && (
        <Banner
          tone="amber"
          message="Townkeep was restored from a backup. New invoices wait until you finish the checklist."
          action={{
            label: "Open checklist",
            onPress: () => navigation.navigate("RestoreChecklist"),
          }}
        />
      )}
      {listMessages(status, formatDateTime).map((message) => (
        <Banner
          key={message}
          tone="red"
          message={`${message} Tell whoever runs your server.`}
        />
      ))}
    </>
  );
}
