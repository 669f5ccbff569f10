import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useLocalAction } from "../../hooks/useAction";
import { useServices } from "../../services/RuntimeContext";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import MessagePage from "./MessagePage";

/**
 * Stands in for a screen whose script a browser could not download. Only a reload helps: React's
 * lazy() keeps its failure, and after a release the server no longer has that script.
 */
export default function ScriptFailurePage({ children }) {
  const { appLifecycle } = useServices();
  const [isUnreachable, setIsUnreachable] = useState(false);
  const reload = useLocalAction(async () => {
    setIsUnreachable(false);
    setIsUnreachable(!(await appLifecycle.reloadIfReachable()));
  });

  return (
    <MessagePage
      icon="cloud-offline-outline"
      title="This screen could not be downloaded"
      message="Your unsent work is safe. Try again when you have a signal."
    >
      {isUnreachable && (
        <View style={styles.fullWidth}>
          <Banner tone="amber" message="There is still no connection." />
        </View>
      )}
      <Button
        label="Try again"
        icon="refresh"
        isBusy={reload.isRunning}
        onPress={reload.run}
      />
      {children}
    </MessagePage>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: "100%" },
});
