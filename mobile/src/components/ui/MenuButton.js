import { useState } from "react";

import IconButton from "./IconButton";
import ListRow from "./ListRow";
import Sheet from "./Sheet";

/** A "more" button that lists `actions` (`{ label, icon, onPress }`) in a sheet. */
export default function MenuButton({ actions }) {
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(action) {
    setIsOpen(false);
    action.onPress();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More actions"
        variant="outlined"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="More actions" onClose={() => setIsOpen(false)}>
          {actions.map((action) => (
            <ListRow
              key={action.label}
              icon={action.icon}
              title={action.label}
              disabled={action.disabled}
              onPress={() => handleSelect(action)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
