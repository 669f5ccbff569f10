import { useEffect, useState } from "react";
import Ionicons from "@expo/vector-icons/Ionicons";
import { QueryClientProvider } from "@tanstack/react-query";
import {
  hide as hideSplashScreen,
  preventAutoHideAsync,
} from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { enableScreens } from "react-native-screens";
import { useStore } from "zustand";

import ErrorBoundary from "./src/components/layout/ErrorBoundary";
import FeedbackHost from "./src/components/layout/FeedbackHost";
import MessagePage from "./src/components/layout/MessagePage";
import SessionNavigator from "./src/navigation/SessionNavigator";
import { RuntimeContext } from "./src/services/RuntimeContext";
import { startBackgroundSync } from "./src/store/backgroundSync";
import { watchSession } from "./src/store/watchSession";

preventAutoHideAsync();
// Off by default in browsers, where hidden screens would then keep taking keyboard focus.
enableScreens(true);

function offerUpdates({ services, feedback }) {
  return services.appLifecycle.onUpdateReady((applyUpdate) =>
    feedback.showToast("A new version of Townkeep is ready.", {
      action: { label: "Reload", onPress: applyUpdate },
      isPersistent: true,
      isAppWide: true,
    }),
  );
}

// Mounts with the first screen, so that its requests do not delay what the device has stored.
function BackgroundSync({ runtime }) {
  const sessionKey = useStore(
    runtime.session.store,
    ({ token, member }) => token && `${token}:${member?.id}`,
  );
  useEffect(
    () => (sessionKey ? startBackgroundSync(runtime) : undefined),
    [runtime, sessionKey],
  );
  return null;
}

/** The whole app, on the `runtime` from src/store/startRuntime.js. */
export default function App({ runtime }) {
  const [restoration, setRestoration] = useState(null);
  const [areFontsSettled, setAreFontsSettled] = useState(false);
  const isReady = Boolean(restoration) && areFontsSettled;

  useEffect(() => {
    Promise.allSettled([
      runtime.services.loadTextFonts(),
      Ionicons.loadFont(),
    ]).then(() => setAreFontsSettled(true));
  }, [runtime]);

  useEffect(() => {
    runtime.restoreDeviceState().then(
      () => setRestoration({}),
      (error) => setRestoration({ error }),
    );
  }, [runtime]);

  useEffect(() => watchSession(runtime), [runtime]);

  // After the first screen, with which a browser's service workers would otherwise compete.
  useEffect(
    () => (isReady ? offerUpdates(runtime) : undefined),
    [runtime, isReady],
  );

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (restoration?.error)
    return (
      <MessagePage
        title="Townkeep could not start"
        message={restoration.error.message}
      />
    );
  // The providers mount at once, so that the insets are measured while the storage is read.
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <SafeAreaProvider>
          {isReady && (
            <>
              <StatusBar style="dark" />
              <ErrorBoundary>
                <SessionNavigator />
              </ErrorBoundary>
              <FeedbackHost />
              <BackgroundSync runtime={runtime} />
            </>
          )}
        </SafeAreaProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
