import { createKeyedLock } from "@townkeep/domain/keyedLock.js";
import Constants from "expo-constants";
import noop from "lodash/noop";

import { onForeground } from "../shared/onForeground";
import { sharedServices } from "../shared/sharedServices";
import { cacheStorage } from "./cacheStorage";
import ConfiguredMapView from "./ConfiguredMapView";
import { documents } from "./documents";
import { downloadThumbnail } from "./downloadThumbnail";
import PhoneDateTimeInput from "./PhoneDateTimeInput";
import { photoStore } from "./photoStore";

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
    // The native Image sends the headers itself, but Android's reads them only from an array.
    loadImageSource: async (download) => [download],
    downloadThumbnail,
    cacheStorage,
    photoStore,
    documents,
    DateTimeInput: PhoneDateTimeInput,
    MapView: ConfiguredMapView,
  };
}
