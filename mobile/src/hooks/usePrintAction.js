import { useEffect, useRef } from "react";
import { useNavigation } from "@react-navigation/native";

import { useRuntime } from "../services/RuntimeContext";
import { useLocalAction } from "./useAction";
import { useFormat } from "./useFormat";

/**
 * The props of a Button, or one of a Screen's `actions`, that prints a document in a browser and
 * shares it as a PDF on a phone.
 *
 * @param {(context: object) => Promise<object>} loadDocument Resolves to the result of
 *   `createDocument`. `context` is `{ organization, member, format, printedAt }`.
 * @param {boolean} [options.handlesShortcut] Whether Ctrl-P runs it while its screen is in front.
 *   Of several such actions, the last one mounted runs.
 */
export function usePrintAction(
  loadDocument,
  { label = "Print", handlesShortcut = true } = {},
) {
  const { services, session, clock } = useRuntime();
  const navigation = useNavigation();
  const format = useFormat();

  const { run, isRunning } = useLocalAction(async () => {
    const { organization, member } = session.store.getState();
    const context = { organization, member, format, printedAt: clock.now() };
    await services.documents.sharePdf(await loadDocument(context));
  });

  // React 19.2's useEffectEvent keeps its first callback inside a memo component.
  const runRef = useRef(run);
  useEffect(() => {
    runRef.current = run;
  });
  useEffect(() => {
    if (!handlesShortcut) return undefined;
    return services.documents.addPrintHandler({
      isActive: () => navigation.isFocused(),
      print: () => runRef.current(),
    });
  }, [handlesShortcut, navigation, services]);

  return {
    label,
    icon: "print-outline",
    isBusy: isRunning,
    onPress: () => run(),
  };
}
