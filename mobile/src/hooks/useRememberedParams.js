import { useEffect } from "react";
import isEmpty from "lodash/isEmpty";
import noop from "lodash/noop";

import { useRuntime } from "../services/RuntimeContext";
import { useMemberValue } from "./useSession";

/** A screen's route `params`, or those that it last had when it is opened without any. */
export function useRememberedParams(valueName, params) {
  const { memberState } = useRuntime();
  const storedParams = useMemberValue(valueName);
  useEffect(() => {
    // If storage is full, the value still lasts until the app is closed.
    if (!isEmpty(params)) memberState.setValue(valueName, params).catch(noop);
  }, [memberState, valueName, params]);
  return isEmpty(params) ? (storedParams ?? {}) : params;
}
