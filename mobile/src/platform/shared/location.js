import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";

const TIMEOUT_MS = 15_000;
const MAX_FIX_AGE_MS = 30_000;

// On Android every request pauses the app, even when the permission is already granted.
async function ensurePermission() {
  const { granted, canAskAgain } = await getForegroundPermissionsAsync();
  if (granted || !canAskAgain) return granted;
  return (await requestForegroundPermissionsAsync()).granted;
}

async function readPosition() {
  // Only browsers read `maximumAge` and `timeout`; without them a fix of any age is accepted.
  const { coords } = await getCurrentPositionAsync({
    accuracy: Accuracy.High,
    maximumAge: MAX_FIX_AGE_MS,
    timeout: TIMEOUT_MS,
    // With only GPS on, Android would ask for network location each time, and fail if declined.
    mayShowUserSettingsDialog: false,
  });
  return { lat: coords.latitude, lng: coords.longitude };
}

export const location = {
  async getPosition() {
    let timeout;
    try {
      if (!(await ensurePermission())) return null;
      const deadline = new Promise((resolve) => {
        timeout = setTimeout(resolve, TIMEOUT_MS, null);
      });
      return await Promise.race([readPosition(), deadline]);
    } catch {
      // Location services are off or have no fix. No feature depends on a position.
      return null;
    } finally {
      clearTimeout(timeout);
    }
  },
};
