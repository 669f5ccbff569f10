import { KeyboardAvoidingView, ScrollView, StyleSheet } from "react-native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { gradients, palette } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { space } from "../../constants/spacing";
import Card from "../ui/Card";
import Logo from "../ui/Logo";
import Stack from "../ui/Stack";
import Typography from "../ui/Typography";

/** The navy page with one white card that every signed-out screen uses. */
export default function AuthLayout({ title, message, children }) {
  const insets = useSafeAreaInsets();
  const safePadding = {
    paddingTop: insets.top + space.xl,
    paddingBottom: insets.bottom + space.xl,
  };
  return (
    <LinearGradient colors={gradients.signIn} style={styles.page}>
      <StatusBar style="light" />
      <KeyboardAvoidingView
        role="main"
        behavior="padding"
        style={styles.keyboardArea}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, safePadding]}
        >
          <Stack gap="xs" style={styles.brand}>
            <Logo size={68} />
            <Typography variant="hero" color="onNavy">
              Townkeep
            </Typography>
            <Typography variant="secondary" color="onNavyMuted">
              Roads, parks and lights, kept up.
            </Typography>
          </Stack>
          <Card style={styles.card}>
            <Stack gap="xs">
              <Typography variant="heading" level={1}>
                {title}
              </Typography>
              {message ? (
                <Typography variant="secondary">{message}</Typography>
              ) : null}
            </Stack>
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.royalNavy },
  keyboardArea: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xl,
    paddingHorizontal: space.gutter,
  },
  brand: { alignItems: "center" },
  card: {
    width: "100%",
    maxWidth: 440,
    gap: space.lg,
    padding: space.xl,
    borderRadius: corners.panel,
  },
});
