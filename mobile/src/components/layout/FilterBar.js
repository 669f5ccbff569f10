import { useState } from "react";

import { useIsWide } from "../../hooks/useIsWide";
import Button from "../ui/Button";
import ChipRow from "../ui/ChipRow";
import ListToolbar from "./ListToolbar";

/**
 * Search, a Filters button, the chips in `children`, and `activeChips` for the filters that those do
 * not show. The button opens `renderSheet(onClose)`, and is left out without it.
 */
export default function FilterBar({
  activeChips,
  renderSheet,
  children,
  ...toolbarProps
}) {
  const isWide = useIsWide();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListToolbar {...toolbarProps} hasMap>
        {renderSheet && (
          <Button
            label={isWide ? "Filters" : undefined}
            aria-label="Filters"
            icon="options"
            variant={activeChips.length > 0 ? "primary" : "outlined"}
            isTall
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListToolbar>
      {children}
      {activeChips.length > 0 && <ChipRow scrolls>{activeChips}</ChipRow>}
      {isSheetOpen && renderSheet?.(() => setIsSheetOpen(false))}
    </>
  );
}
