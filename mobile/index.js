import "react-native-gesture-handler";

import { registerApp } from "./registerApp";
import { createPhoneServices } from "./src/platform/phone/createPhoneServices";

registerApp(createPhoneServices());
