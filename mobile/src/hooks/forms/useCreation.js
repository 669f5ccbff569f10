import { useRef } from "react";

import { useServices } from "../../services/RuntimeContext";

/**
 * A form's `{ id, attemptedValues }` for the record that it creates. useInterruptedForm stores and
 * restores it, so that a retry after a lost reply creates nothing in a later session either.
 */
export function useCreation() {
  const { createId } = useServices();
  const creationRef = useRef(null);
  return {
    getCreation() {
      if (!creationRef.current)
        creationRef.current = { id: createId(), attemptedValues: [] };
      return creationRef.current;
    },
    restoreCreation(creation) {
      creationRef.current = creation;
    },
  };
}
