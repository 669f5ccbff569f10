import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK_NAME = "sendOutbox";
// The library's documented minimum. Without it Android would wait a day.
const MINIMUM_INTERVAL_MINUTES = 15;

/** Must be called while the bundle loads: the system unregisters a task that it finds undefined. */
export function registerBackgroundTask(runTask) {
  defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.error(`Background task ${TASK_NAME} failed`, error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, {
    minimumInterval: MINIMUM_INTERVAL_MINUTES,
  }).catch((error) =>
    console.error(`Registering background task ${TASK_NAME} failed`, error),
  );
}
