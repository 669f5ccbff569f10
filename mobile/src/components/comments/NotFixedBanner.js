import { useNavigation } from "@react-navigation/native";
import { suggestTitle } from "@townkeep/domain/issueConversion.js";

import { useAction } from "../../hooks/useAction";
import { usePermission } from "../../hooks/useSession";
import { useRuntime } from "../../services/RuntimeContext";
import Banner from "../ui/Banner";

/** For the office, while `issue` is flagged. It opens the report, or on the report's own page clears the flag. */
export default function NotFixedBanner({ issue, isOnIssuePage = false }) {
  const { api } = useRuntime();
  const navigation = useNavigation();
  const isOffice = usePermission("triageIssues");
  const { id, notFixedAt } = issue;
  const clearFlag = useAction(() => api.clearNotFixedFlag(id, { notFixedAt }));
  if (!notFixedAt || !isOffice) return null;

  const bannerProps = isOnIssuePage
    ? {
        message: `Resident says it is not fixed. ${issue.workOrderStatus === "completed" ? "Reopen its work order" : "Decide on it again"}, or clear the flag if nothing more is needed.`,
        action: {
          label: "Clear flag",
          isBusy: clearFlag.isRunning,
          onPress: clearFlag.run,
        },
      }
    : {
        message: `Resident says it is not fixed: ${suggestTitle(issue)}`,
        action: {
          label: "Read comment",
          onPress: () => navigation.navigate("IssueDetail", { id }),
        },
      };
  return <Banner tone="amber" icon="flag" {...bannerProps} />;
}
