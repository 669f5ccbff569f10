import { useStore } from "zustand";

import { useLocalAction } from "../../hooks/useAction";
import { useServices } from "../../services/RuntimeContext";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import ListRow from "../ui/ListRow";
import Sheet from "../ui/Sheet";
import Typography from "../ui/Typography";

const APPLE_STEPS = [
  {
    icon: "share-outline",
    title: "Tap Share",
    subtitle: "It is in Safari's toolbar, or under its three dots.",
  },
  {
    icon: "add-circle-outline",
    title: "Tap Add to Home Screen",
    subtitle: "Scroll down the list if you do not see it.",
  },
  {
    icon: "log-in-outline",
    title: "Open Townkeep from its new icon",
    subtitle: "Sign in there while you have a signal.",
  },
];

const OTHER_STEPS = [
  {
    icon: "ellipsis-vertical",
    title: "Open the browser's menu",
    subtitle: "It is the three dots or lines beside the address.",
  },
  {
    icon: "add-circle-outline",
    title: "Tap Add to Home screen",
    subtitle: "Some browsers call it Install app.",
  },
  {
    icon: "log-in-outline",
    title: "Open Townkeep from its new icon",
    subtitle: "Do this once while you have a signal.",
  },
];

/** Installs the browser app with one tap where the browser can, and lists the steps elsewhere. */
export default function HomeScreenSheet({ onClose }) {
  const { store, isApple } = useServices().appLifecycle.homeScreen;
  const { showInstallPrompt } = useStore(store);
  const install = useLocalAction(async () => {
    await showInstallPrompt();
    onClose();
  });
  const steps = isApple ? APPLE_STEPS : OTHER_STEPS;

  return (
    <Sheet
      title="Add to home screen"
      icon="phone-portrait-outline"
      onClose={onClose}
      footer={
        showInstallPrompt ? (
          <Button label="Add Townkeep" icon="add" grow onPress={install.run} />
        ) : (
          <Button label="Done" grow onPress={onClose} />
        )
      }
    >
      <Typography>
        A phone may clear what a website has stored. From the home screen,
        Townkeep opens like an app, and the phone keeps your unsent work.
      </Typography>
      {!showInstallPrompt &&
        steps.map((step, index) => (
          <ListRow key={step.title} overline={`Step ${index + 1}`} {...step} />
        ))}
      {isApple && (
        <Banner message="Work that is still unsent here does not move to the new icon. Let it send first." />
      )}
    </Sheet>
  );
}
