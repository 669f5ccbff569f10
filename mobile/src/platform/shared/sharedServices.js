import AsyncStorage from "@react-native-async-storage/async-storage";
import { setStringAsync } from "expo-clipboard";
import { randomUUID } from "expo-crypto";

import { createApi } from "../../api/createApi";
import { location } from "./location";
import { network } from "./network";
import { createThumbnail } from "./resizeImage";

/** The services whose libraries work the same on phones and in browsers. */
export const sharedServices = {
  createApi,
  storage: AsyncStorage,
  createId: randomUUID,
  copyText: setStringAsync,
  createThumbnail,
  network,
  location,
};
