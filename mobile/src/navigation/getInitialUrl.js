import { Linking } from "react-native";
import noop from "lodash/noop";

import { LAUNCH_CODE_KEY } from "../store/storageKeys";

const PHOTO_LOST_MESSAGE =
  "Your phone closed Townkeep while you were adding a photo, so it was not added. Please add it again.";
const PHOTO_KEPT_MESSAGE =
  "Your phone closed Townkeep while you were adding a photo. The photo was kept: check the form, then save it.";

/** The link that started the app is repeated when Android recreates the activity, or iOS the scene. */
async function isReplayedLink({ services: { storage }, session }, url) {
  const code = new URL(url).searchParams.get("code");
  if (!code) return false;
  const previousCode = await storage.getItem(LAUNCH_CODE_KEY);
  await storage.setItem(LAUNCH_CODE_KEY, code).catch(noop);
  // Someone who is still signed out may be opening an unfinished invite again.
  return code === previousCode && Boolean(session.store.getState().member);
}

/**
 * The URL that a phone's screens start on: the form whose photo picker was interrupted, or else
 * the link that started the app. React Navigation does not ask for it in a browser.
 */
export async function getInitialUrl(runtime) {
  const interruption = await runtime.services.photoPicker.takeInterruption();
  if (interruption?.formPath) {
    runtime.feedback.showToast(
      interruption.uris.length > 0 ? PHOTO_KEPT_MESSAGE : PHOTO_LOST_MESSAGE,
      { isPersistent: true },
    );
    return `townkeep:/${interruption.formPath}`;
  }
  const url = await Linking.getInitialURL();
  return url && !(await isReplayedLink(runtime, url)) ? url : null;
}
