import { useFormat } from "../../hooks/useFormat";
import { joinFacts } from "../../utils/text";
import InsetPanel from "../ui/InsetPanel";
import Panel from "../ui/Panel";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import Typography from "../ui/Typography";
import { IMPORT_KINDS } from "./importKinds";
import { OutcomeTag } from "./ImportOutcomes";

/** The first records of a file as they will be stored. */
export default function FirstRowsPanel({ kind, rows }) {
  const format = useFormat();
  const { getTitle, listFacts } = IMPORT_KINDS[kind];

  return (
    <Panel title="First rows" icon="list-outline">
      {rows.map(({ row, outcome, record }) => (
        <InsetPanel key={row}>
          <Row>
            <Stack gap="none" grow>
              <Typography variant="overline">Row {row}</Typography>
              <Typography variant="strong" numberOfLines={2}>
                {getTitle(record)}
              </Typography>
            </Stack>
            <OutcomeTag outcome={outcome} />
          </Row>
          <Typography variant="secondary" numberOfLines={3}>
            {joinFacts(...listFacts(record, format))}
          </Typography>
        </InsetPanel>
      ))}
    </Panel>
  );
}
