import "react-native-gesture-handler";

import { Platform } from "react-native";
import { registerApp } from "@townkeep/mobile/registerApp";
import { createPhoneServices } from "@townkeep/mobile/src/platform/phone/createPhoneServices";
import Constants from "expo-constants";

import DrawnMapView from "./standIns/DrawnMapView";

const services = createPhoneServices();
const hasMapsKey = Constants.expoConfig.extra.hasMapsKey[Platform.OS];

registerApp(hasMapsKey ? services : { ...services, MapView: DrawnMapView });
