import { createKeyedLock } from "@townkeep/domain/keyedLock.js";
import Constants from "expo-constants";
import { loadAsync as loadFonts } from "expo-font";
import { Image } from "expo-image";
import noop from "lodash/noop";

import { onForeground } from "../shared/onForeground";
import { sharedServices } from "../shared/sharedServices";
import { TEXT_FONTS } from "../shared/textFonts";
import { cacheStorage } from "./cacheStorage";
import ConfiguredMapView from "./ConfiguredMapView";
import { createPhonePhotoPicker } from "./createPhonePhotoPicker";
import { documents } from "./documents";
import { downloadThumbnail } from "./downloadThumbnail";
import PhoneDateTimeInput from "./PhoneDateTimeInput";
import PhonePhotoView from "./PhonePhotoView";
import PhonePicker from "./PhonePicker";
import { photoStore } from "./photoStore";
import { registerBackgroundTask } from "./registerBackgroundTask";

export function createPhoneServices() {
  return {
    ...sharedServices,
    defaultServerUrl: Constants.expoConfig?.extra?.serverUrl ?? null,
    canChangeServer: true,
    withLock: createKeyedLock(),
    // A phone app cannot intercept its own exit, and its store delivers updates.
    appLifecycle: {
      onForeground,
      onStorageChange: () => noop,
      preventExit: () => noop,
      onUpdateReady: () => noop,
    },
    registerBackgroundTask,
    loadTextFonts: () => loadFonts(TEXT_FONTS),
    // The native view sends the headers itself.
    loadImageSource: async (download) => download,
    clearPhotoCache: () => Image.clearDiskCache(),
    downloadThumbnail,
    cacheStorage,
    photoPicker: createPhonePhotoPicker(),
    photoStore,
    documents,
    DateTimeInput: PhoneDateTimeInput,
    MapView: ConfiguredMapView,
    PhotoView: PhonePhotoView,
    Picker: PhonePicker,
  };
}
