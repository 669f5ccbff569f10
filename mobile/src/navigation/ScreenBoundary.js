import { Suspense } from "react";
import { useNavigationState } from "@react-navigation/native";

import ErrorBoundary from "../components/layout/ErrorBoundary";
import Spinner from "../components/ui/Spinner";

const MAX_MOUNTED_DEPTH = 6;

// A browser's history grows all day, so screens far down the stack are unmounted until shown again.
function ScreenBoundary({ routeKey, navigation, children }) {
  const exceedsMountedDepth = useNavigationState(
    ({ type, routes }) =>
      type === "stack" &&
      routes.slice(0, -MAX_MOUNTED_DEPTH).some(({ key }) => key === routeKey),
  );
  if (exceedsMountedDepth) return null;
  // On an iPhone's home screen, the browser has no Back button of its own.
  const handleGoBack = navigation.canGoBack()
    ? () => navigation.goBack()
    : undefined;
  return (
    <ErrorBoundary onGoBack={handleGoBack}>
      <Suspense fallback={<Spinner />}>{children}</Suspense>
    </ErrorBoundary>
  );
}

/** A navigator's `screenLayout`. */
export function renderScreenBoundary({ route, navigation, children }) {
  return (
    <ScreenBoundary routeKey={route.key} navigation={navigation}>
      {children}
    </ScreenBoundary>
  );
}
