import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { createDrawerNavigator } from "@react-navigation/drawer";
import { isOfficeMember } from "@townkeep/domain/permissions.js";
import noop from "lodash/noop";

import { palette } from "../constants/colors";
import { sizes } from "../constants/spacing";
import { usePersistentStorage } from "../hooks/usePersistentStorage";
import { useIsWide } from "../hooks/useIsWide";
import { useSession } from "../hooks/useSession";
import { loadAllTimeZones } from "../store/loadTimeZones";
import Menu from "./Menu";
import { preloadScreens } from "./preloadScreens";
import StackNavigator from "./StackNavigator";

const Drawer = createDrawerNavigator();

const renderMenu = (drawerProps) => <Menu {...drawerProps} />;

/** A drawer on a phone, and a permanent sidebar on a desktop. */
export default function MenuNavigator() {
  usePersistentStorage();
  useEffect(() => preloadScreens(), []);
  const isWide = useIsWide();
  const { member } = useSession();
  const isOffice = Boolean(member) && isOfficeMember(member);
  // The first office screen would otherwise wait for them. It tries again after a failure.
  useEffect(() => {
    if (isOffice) loadAllTimeZones().catch(noop);
  }, [isOffice]);
  // On a phone this screen stays mounted after sign-out, until its closing transition ends.
  if (!member) return null;

  const screenOptions = {
    headerShown: false,
    drawerType: isWide ? "permanent" : "slide",
    drawerStyle: [
      styles.drawer,
      { width: isWide ? sizes.sidebar : sizes.drawer },
    ],
    overlayColor: palette.backdrop,
    overlayAccessibilityLabel: "Close menu",
    // An edge swipe belongs to the stack's back gesture.
    swipeEdgeWidth: 0,
  };
  return (
    <View style={styles.frame}>
      <Drawer.Navigator
        drawerContent={renderMenu}
        screenOptions={screenOptions}
      >
        <Drawer.Screen name="Stack" component={StackNavigator} />
      </Drawer.Navigator>
    </View>
  );
}

const styles = StyleSheet.create({
  // The open drawer pushes the screen aside, which would otherwise widen a phone browser's viewport.
  frame: { flex: 1, overflow: "hidden" },
  drawer: {
    borderRightWidth: 0,
    borderTopRightRadius: 0,
    borderBottomRightRadius: 0,
    backgroundColor: palette.inset,
  },
});
