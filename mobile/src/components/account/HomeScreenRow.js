import { useState } from "react";

import { useServices } from "../../services/RuntimeContext";
import ListRow from "../ui/ListRow";
import HomeScreenSheet from "./HomeScreenSheet";

export default function HomeScreenRow() {
  const { homeScreen } = useServices().appLifecycle;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!homeScreen) return null;

  return (
    <>
      <ListRow
        icon="phone-portrait-outline"
        title="Add to home screen"
        subtitle="Keeps unsent work safe on this phone"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <HomeScreenSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
