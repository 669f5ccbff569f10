import { useState } from "react";
import { Platform } from "react-native";

import IconButton from "./IconButton";
import ListRow from "./ListRow";
import Sheet from "./Sheet";

/** A "more" button that lists `actions` (`{ label, hint, icon, isBusy, onPress }`) in a sheet. */
export default function MenuButton({ actions }) {
  const [isOpen, setIsOpen] = useState(false);
  const [pendingAction, setPendingAction] = useState(null);
  const isBusy = actions.some((action) => action.isBusy);

  function runAction(action) {
    setIsOpen(false);
    setPendingAction(null);
    action.onPress();
  }

  // An action may present a dialog or a share sheet, which iOS refuses until this sheet is gone.
  const handleSelect = Platform.OS === "ios" ? setPendingAction : runAction;

  return (
    <>
      <IconButton
        icon={isBusy ? "hourglass-outline" : "ellipsis-horizontal"}
        label="More actions"
        variant="outlined"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title="More actions"
          isVisible={!pendingAction}
          onDismiss={() => pendingAction && runAction(pendingAction)}
          onClose={() => setIsOpen(false)}
        >
          {actions.map((action) => (
            <ListRow
              key={action.label}
              icon={action.icon}
              title={action.label}
              subtitle={action.hint}
              disabled={action.disabled}
              onPress={() => handleSelect(action)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
