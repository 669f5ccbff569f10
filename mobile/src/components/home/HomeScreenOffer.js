import { useState } from "react";
import { useStore } from "zustand";

import { useLocalAction } from "../../hooks/useAction";
import { useMemberValue } from "../../hooks/useSession";
import { useRuntime } from "../../services/RuntimeContext";
import HomeScreenSheet from "../account/HomeScreenSheet";
import Banner from "../ui/Banner";

const DISMISSAL_NAME = "isHomeScreenOfferDismissed";

/** Needs `appLifecycle.homeScreen`. Settings keeps the offer after it is dismissed here. */
export default function HomeScreenOffer() {
  const { services, memberState } = useRuntime();
  const { isAdded } = useStore(services.appLifecycle.homeScreen.store);
  const isDismissed = useMemberValue(DISMISSAL_NAME);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const dismiss = useLocalAction(() =>
    memberState.setValue(DISMISSAL_NAME, true),
  );
  if (isAdded || isDismissed) return null;

  return (
    <>
      <Banner
        icon="phone-portrait-outline"
        message="Add Townkeep to your home screen, so that this phone keeps your unsent work."
        action={{ label: "Show me how", onPress: () => setIsSheetOpen(true) }}
        secondaryAction={{ label: "No thanks", onPress: dismiss.run }}
      />
      {isSheetOpen && <HomeScreenSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
