import { useState } from "react";

import { useLocalAction } from "../../hooks/useAction";
import { useServices } from "../../services/RuntimeContext";
import IconButton from "../ui/IconButton";
import InsetPanel from "../ui/InsetPanel";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import Typography from "../ui/Typography";

export default function CopyableValue({ label, value }) {
  const { copyText } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  const copy = useLocalAction(async () => setIsCopied(await copyText(value)));
  return (
    <InsetPanel role="group" aria-label={label}>
      <Row>
        <Stack gap="xs" grow>
          <Typography variant="overline">{label}</Typography>
          <Typography selectable>{value}</Typography>
        </Stack>
        <IconButton
          icon={isCopied ? "checkmark" : "copy-outline"}
          label={`${isCopied ? "Copied" : "Copy"} ${label}`}
          variant="outlined"
          onPress={copy.run}
        />
      </Row>
    </InsetPanel>
  );
}
