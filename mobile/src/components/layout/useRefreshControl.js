import { useState } from "react";
import { RefreshControl } from "react-native";

import { palette } from "../../constants/colors";
import { useRuntime } from "../../services/RuntimeContext";
import { synchronize } from "../../store/backgroundSync";

/** Pull to refresh: sends the outbox and refetches what is on screen. */
export function useRefreshControl() {
  const runtime = useRuntime();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    synchronize(runtime);
    await runtime.queryClient.invalidateQueries();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={palette.royalNavy}
      colors={[palette.royalNavy]}
    />
  );
}
