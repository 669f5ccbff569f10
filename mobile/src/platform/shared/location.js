import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";

const TIMEOUT_MS = 15_000;
const MAX_FIX_AGE_MS = 30_000;

async function readPosition() {
  // Only browsers read `maximumAge` and `timeout`; without them a fix of any age is accepted.
  const { coords } = await getCurrentPositionAsync({
    accuracy: Accuracy.High,
    maximumAge: MAX_FIX_AGE_MS,
    timeout: TIMEOUT_MS,
  });
  return { lat: coords.latitude, lng: coords.longitude };
}

export const location = {
  async getPosition() {
    let timeout;
    try {
      if (!(await requestForegroundPermissionsAsync()).granted) return null;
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
