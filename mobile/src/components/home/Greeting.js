import moment from "moment";

import { useSession } from "../../hooks/useSession";
import { useRuntime } from "../../services/RuntimeContext";
import IconCaption from "../ui/IconCaption";
import InitialBadge from "../ui/InitialBadge";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import Typography from "../ui/Typography";

function getSalutation(hour) {
  if (hour < 12) return "Good morning";
  return hour < 18 ? "Good afternoon" : "Good evening";
}

/** The member's name and today's date, on navy. `level` makes the name a heading. */
export default function Greeting({ nameVariant = "hero", level }) {
  const { member, organization } = useSession();
  const now = moment.tz(useRuntime().clock.now(), organization.timeZone);
  return (
    <Row gap="lg">
      <Stack gap="xs" grow>
        <Typography variant="label" color="onNavyMuted">
          {getSalutation(now.hour())}
        </Typography>
        <Typography
          variant={nameVariant}
          color="onNavy"
          level={level}
          numberOfLines={2}
        >
          {member.name}
        </Typography>
        <IconCaption
          icon="calendar-outline"
          text={now.format("dddd, MMMM D")}
          color="onNavyMuted"
        />
      </Stack>
      <InitialBadge
        name={member.name}
        size={60}
        fill="onNavyFill"
        color="onNavy"
      />
    </Row>
  );
}
