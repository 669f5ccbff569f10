import { getDurationMs } from "@townkeep/domain/timeSpans.js";
import moment from "moment";

import { useLocalAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useNow } from "../../hooks/useNow";
import { useRuntime } from "../../services/RuntimeContext";
import { getWorkOrderName } from "../../utils/text";
import Button from "../ui/Button";
import InsetPanel from "../ui/InsetPanel";
import Panel from "../ui/Panel";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import Tag from "../ui/Tag";
import Typography from "../ui/Typography";

function ElapsedTime({ startedAt }) {
  const elapsedMs = Math.max(
    0,
    getDurationMs({ start: startedAt, end: useNow(1000) }),
  );
  const hours = Math.floor(moment.duration(elapsedMs).asHours());
  return (
    <Typography variant="figure" role="timer">
      {`${hours}:${moment.utc(elapsedMs).format("mm:ss")}`}
    </Typography>
  );
}

/** The running `timer`. `onStopped(draft)` runs once its time has moved into the order's draft. */
export default function TimerCard({
  timer,
  stopLabel = "Stop and log time",
  onStopped,
}) {
  const runtime = useRuntime();
  const { formatRecentTime } = useFormat();
  const stopTimer = useLocalAction(async () =>
    onStopped(await runtime.timer.stop()),
  );
  const discardTimer = useLocalAction(async () => {
    const isConfirmed = await runtime.feedback.confirm({
      title: "Discard the timer?",
      message: "Its time will not be logged.",
      confirmLabel: "Discard timer",
      isDestructive: true,
    });
    if (isConfirmed) await runtime.timer.clear();
  });

  return (
    <Panel
      title="Timer"
      action={<Tag label="Running" tone="green" icon="stopwatch" />}
    >
      <Typography variant="strong" color="textSecondary" numberOfLines={2}>
        {getWorkOrderName(timer)}
      </Typography>
      <InsetPanel>
        <Row align="flex-start">
          <Stack gap="xs" grow>
            <Typography variant="overline">Started</Typography>
            <Typography variant="figure">
              {formatRecentTime(timer.startedAt)}
            </Typography>
          </Stack>
          <Stack gap="xs" grow>
            <Typography variant="overline">Elapsed</Typography>
            <ElapsedTime startedAt={timer.startedAt} />
          </Stack>
        </Row>
      </InsetPanel>
      <Row wrap>
        <Button
          label="Discard"
          variant="quiet"
          isTall
          onPress={discardTimer.run}
        />
        <Button
          label={stopLabel}
          icon="stop"
          grow
          isTall
          onPress={stopTimer.run}
        />
      </Row>
    </Panel>
  );
}
