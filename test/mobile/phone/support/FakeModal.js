import {
  createContext,
  createElement,
  useContext,
  useEffectEvent,
  useLayoutEffect,
  useState,
} from "react";
import { Platform } from "react-native";

const PresentedModalsContext = createContext(new Set());

let openModalCount = 0;

export function hasOpenModal() {
  return openModalCount > 0;
}

/**
 * A Modal with UIKit's rule: a view controller presents one modal at a time, and is busy until
 * that modal's dismissal completes. Breaking the rule logs an error, which fails the test.
 */
export default function FakeModal({
  visible = true,
  onDismiss,
  children,
  ...props
}) {
  const siblingModals = useContext(PresentedModalsContext);
  const [childModals] = useState(() => new Set());
  // An unmounted Modal never receives onDismiss.
  const notifyDismissed = useEffectEvent(() => !visible && onDismiss?.());

  useLayoutEffect(() => {
    if (!visible) return undefined;
    openModalCount += 1;
    return () => (openModalCount -= 1);
  }, [visible]);

  useLayoutEffect(() => {
    if (Platform.OS !== "ios" || !visible) return undefined;
    if (siblingModals.size > 0)
      console.error(
        "iOS cannot present a Modal while a sibling Modal is open or closing.",
      );
    siblingModals.add(childModals);
    return () =>
      setImmediate(() => {
        siblingModals.delete(childModals);
        notifyDismissed();
      });
  }, [visible, siblingModals, childModals]);

  if (!visible) return null;
  return createElement(
    "Modal",
    props,
    <PresentedModalsContext value={childModals}>
      {children}
    </PresentedModalsContext>,
  );
}
