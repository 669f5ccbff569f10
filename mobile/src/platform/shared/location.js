import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from "expo-location";

const TIMEOUT_MS = 15_000;
const MAX_FIX_AGE_MS = 30_000;
// An approximate permission gives kilometers, and so does a fix from a cell tower or an IP address.
const MAX_ACCURACY_RADIUS_METERS = 100;

function createFailedFix(failure) {
  return { position: null, failure };
}

// On Android every request pauses the app, even when the permission is already granted.
async function ensurePermission() {
  const { granted, canAskAgain } = await getForegroundPermissionsAsync();
  if (granted || !canAskAgain) return granted;
  // A browser asks by reading a fix. If that fails after the user agrees, only `status` says so.
  const response = await requestForegroundPermissionsAsync();
  return response.granted || response.status === PermissionStatus.GRANTED;
}

async function readFix() {
  // Only browsers read `maximumAge` and `timeout`; without them a fix of any age is accepted.
  const { coords } = await getCurrentPositionAsync({
    accuracy: Accuracy.High,
    maximumAge: MAX_FIX_AGE_MS,
    timeout: TIMEOUT_MS,
    // With only GPS on, Android would ask for network location each time, and fail if declined.
    mayShowUserSettingsDialog: false,
  });
  if (coords.accuracy > MAX_ACCURACY_RADIUS_METERS)
    return createFailedFix("approximate");
  return { position: { lat: coords.latitude, lng: coords.longitude } };
}

async function getFix() {
  let timeout;
  try {
    if (!(await ensurePermission())) return createFailedFix("denied");
    const deadline = new Promise((resolve) => {
      timeout = setTimeout(resolve, TIMEOUT_MS, createFailedFix("unavailable"));
    });
    return await Promise.race([readFix(), deadline]);
  } catch {
    // Location services are off or have no fix. No feature depends on a position.
    return createFailedFix("unavailable");
  } finally {
    clearTimeout(timeout);
  }
}

export const location = {
  getFix,
  getPosition: async () => (await getFix()).position,
};
