import { useRuntime } from "../../services/RuntimeContext";
import { useLocalAction } from "../useAction";
import { useIsWide } from "../useIsWide";
import { useMemberValue } from "../useSession";

/** The remembered order of the work order tables, as `{ name, select }`. Cards are always newest first. */
export function useOrderSort() {
  const { memberState } = useRuntime();
  const storedName = useMemberValue("orderSort");
  const isWide = useIsWide();
  const select = useLocalAction((name) =>
    memberState.setValue("orderSort", name),
  );
  return { name: (isWide && storedName) || "newest", select: select.run };
}
