import { Image } from "react-native";

import logo from "../../../assets/logo.png";

export default function Logo({ size }) {
  return (
    <Image source={logo} aria-hidden style={{ width: size, height: size }} />
  );
}
