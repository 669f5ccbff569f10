import { useState } from "react";
import { ROLE_LABELS } from "@townkeep/domain/enums.js";

import EmailSheet from "../../components/account/EmailSheet";
import HomeScreenRow from "../../components/account/HomeScreenRow";
import PasswordSheet from "../../components/account/PasswordSheet";
import ProfileSheet from "../../components/account/ProfileSheet";
import SignOutEverywhereRow from "../../components/account/SignOutEverywhereRow";
import WorkSettingsPanel from "../../components/account/WorkSettingsPanel";
import ScrollScreen from "../../components/layout/ScrollScreen";
import FullExportRow from "../../components/transfer/FullExportRow";
import Banner from "../../components/ui/Banner";
import Button from "../../components/ui/Button";
import HeroCard from "../../components/ui/HeroCard";
import InitialBadge from "../../components/ui/InitialBadge";
import ListRow from "../../components/ui/ListRow";
import Panel from "../../components/ui/Panel";
import Row from "../../components/ui/Row";
import Stack from "../../components/ui/Stack";
import Typography from "../../components/ui/Typography";
import { usePermission, useSession } from "../../hooks/useSession";
import { useSignOut } from "../../hooks/useSignOut";

export default function SettingsScreen({ navigation }) {
  const { member } = useSession();
  const canManageOrganization = usePermission("manageOrganization");
  const signOut = useSignOut();
  const [openSheet, setOpenSheet] = useState(null);
  const [requestedEmail, setRequestedEmail] = useState(null);
  const handleClose = () => setOpenSheet(null);

  function handleEmailRequested(email) {
    setRequestedEmail(email);
    handleClose();
  }

  return (
    <ScrollScreen title="Settings" isTopLevel isNarrow>
      <HeroCard>
        <Row gap="lg">
          <InitialBadge
            name={member.name}
            size={60}
            fill="onNavyFill"
            color="onNavy"
          />
          <Stack gap="xs" grow>
            <Typography variant="overline" color="onNavyMuted">
              {ROLE_LABELS[member.role]}
            </Typography>
            <Typography variant="figure" color="onNavy">
              {member.name}
            </Typography>
            <Typography variant="secondary" color="onNavyMuted">
              {[member.email, member.phone].filter(Boolean).join("\n")}
            </Typography>
          </Stack>
        </Row>
      </HeroCard>
      <Panel title="Profile">
        <ListRow
          icon="person-outline"
          title="Edit profile"
          subtitle="Your name and phone"
          onPress={() => setOpenSheet("profile")}
        />
        <ListRow
          icon="mail-outline"
          title="Change e-mail"
          subtitle="The address that you sign in with"
          onPress={() => setOpenSheet("email")}
        />
        {requestedEmail && requestedEmail !== member.email ? (
          <Banner
            icon="mail"
            message={`To finish, open the link that we sent to ${requestedEmail}. It works for a day.`}
            action={{
              label: "Enter the code",
              onPress: () => navigation.navigate("ConfirmEmail"),
            }}
          />
        ) : null}
        <ListRow
          icon="lock-closed-outline"
          title="Change password"
          subtitle="Signs out your other devices"
          onPress={() => setOpenSheet("password")}
        />
        <SignOutEverywhereRow member={member} />
        <HomeScreenRow />
      </Panel>
      <WorkSettingsPanel />
      {canManageOrganization && (
        <Panel title="Organization">
          <ListRow
            icon="business-outline"
            title="Organization settings"
            subtitle="Name, time zone, tax, overtime and invoices"
            onPress={() => navigation.navigate("OrganizationSettings")}
          />
          <ListRow
            icon="link-outline"
            title="Residents' apps"
            subtitle="Pair a public app with your inbox"
            onPress={() => navigation.navigate("Pairings")}
          />
          <FullExportRow />
        </Panel>
      )}
      <Button
        label="Sign out"
        icon="log-out-outline"
        variant="dangerTinted"
        onPress={signOut.run}
      />
      {openSheet === "profile" && <ProfileSheet onClose={handleClose} />}
      {openSheet === "email" && (
        <EmailSheet onRequested={handleEmailRequested} onClose={handleClose} />
      )}
      {openSheet === "password" && <PasswordSheet onClose={handleClose} />}
    </ScrollScreen>
  );
}
