import { StyleSheet, View } from "react-native";
import { DrawerActions, useNavigation } from "@react-navigation/native";

import { palette } from "../../constants/colors";
import { sizes, space } from "../../constants/spacing";
import { useIsWide } from "../../hooks/useIsWide";
import { useSession } from "../../hooks/useSession";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import InitialBadge from "../ui/InitialBadge";
import MenuButton from "../ui/MenuButton";
import Row from "../ui/Row";
import Typography from "../ui/Typography";
import NotificationBell from "./NotificationBell";

function NavigationButton({ isTopLevel }) {
  const navigation = useNavigation();
  if (!isTopLevel)
    return (
      <IconButton
        icon="arrow-back"
        label="Back"
        variant="outlined"
        onPress={navigation.goBack}
      />
    );
  return (
    <IconButton
      icon="menu"
      label="Open menu"
      variant="outlined"
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
}

function WideHeader({
  title,
  subtitle,
  isTopLevel,
  actions,
  moreActions,
  primaryAction,
}) {
  return (
    <Row gap="md" wrap style={styles.wideHeader}>
      {!isTopLevel && <NavigationButton />}
      <View style={styles.wideTitles}>
        <Typography variant="figure" level={1} numberOfLines={2}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="secondary" numberOfLines={2}>
            {subtitle}
          </Typography>
        ) : null}
      </View>
      {actions.map((action) => (
        <Button key={action.label} variant="outlined" {...action} />
      ))}
      {primaryAction ? <Button icon="add" {...primaryAction} /> : null}
      {moreActions.length > 0 && <MenuButton actions={moreActions} />}
    </Row>
  );
}

function PhoneHeader({ title, isTopLevel, actions, moreActions }) {
  const { organization } = useSession();
  const menuActions =
    actions.length > 1 ? [...actions, ...moreActions] : moreActions;
  return (
    <Row gap="xs" style={styles.phoneHeader}>
      <NavigationButton isTopLevel={isTopLevel} />
      {isTopLevel && (
        <InitialBadge
          name={organization.name}
          size={34}
          fill="royalNavy"
          color="onNavy"
          isSquare
        />
      )}
      <View style={styles.phoneTitles}>
        <Typography variant="overline" color="royalNavy" numberOfLines={1}>
          {organization.name}
        </Typography>
        <Typography variant="panelTitle" level={1} numberOfLines={1}>
          {title}
        </Typography>
      </View>
      {actions.length === 1 && (
        <IconButton
          icon={actions[0].icon}
          label={actions[0].label}
          disabled={actions[0].disabled}
          variant="outlined"
          onPress={actions[0].onPress}
        />
      )}
      {menuActions.length > 0 && <MenuButton actions={menuActions} />}
      {isTopLevel && <NotificationBell variant="outlined" />}
    </Row>
  );
}

export default function ScreenHeader({
  actions = [],
  moreActions = [],
  ...headerProps
}) {
  const Header = useIsWide() ? WideHeader : PhoneHeader;
  return (
    <Header
      {...headerProps}
      actions={actions.filter(Boolean)}
      moreActions={moreActions.filter(Boolean)}
    />
  );
}

const styles = StyleSheet.create({
  wideHeader: {
    flexShrink: 0,
    alignSelf: "center",
    width: "100%",
    maxWidth: sizes.content,
    minHeight: 72,
    alignContent: "center",
    paddingHorizontal: space.xxl,
    paddingTop: space.lg,
    paddingBottom: space.xs,
  },
  wideTitles: { flex: 1, minWidth: 200 },
  phoneHeader: {
    minHeight: 64,
    paddingHorizontal: space.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.track,
    backgroundColor: palette.card,
  },
  phoneTitles: { flex: 1, marginLeft: space.xs },
});
