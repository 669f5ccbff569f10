import { useEffect, useState } from "react";
import { useNavigation } from "@react-navigation/native";

import { getSessionKind } from "../store/session";
import { useSession } from "./useSession";

const START_SCREEN_BY_SESSION_KIND = {
  member: "Main",
  noMembership: "NoMembership",
  signedOut: "SignIn",
};

/**
 * Returns a function that goes to the first screen for the session. It navigates in an effect,
 * because after a sign-in that screen exists only from the next render on.
 */
export function useReturnToStart() {
  const navigation = useNavigation();
  const startScreenName =
    START_SCREEN_BY_SESSION_KIND[getSessionKind(useSession())];
  const [isRequested, setIsRequested] = useState(false);

  useEffect(() => {
    if (isRequested) navigation.reset({ routes: [{ name: startScreenName }] });
  }, [isRequested, navigation, startScreenName]);

  return () => setIsRequested(true);
}
