import once from "lodash/once";

import { sendInBackground } from "./backgroundTask";
import { createRuntime } from "./createRuntime";

/**
 * The process's one runtime, with `restoreDeviceState()`. It is built outside React because the
 * background task runs with no screen, and must share the outbox and its locks with the screens.
 */
export function startRuntime(services) {
  const runtime = createRuntime(services);
  const restoreDeviceState = once(async () => {
    if (services.unsupportedReason) throw new Error(services.unsupportedReason);
    await Promise.all([runtime.clock.restore(), runtime.session.restore()]);
  });

  services.registerBackgroundTask?.(async () => {
    await restoreDeviceState();
    await sendInBackground(runtime);
  });
  return { ...runtime, restoreDeviceState };
}
