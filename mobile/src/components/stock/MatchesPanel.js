import { useAction } from "../../hooks/useAction";
import { useRuntime } from "../../services/RuntimeContext";
import IconButton from "../ui/IconButton";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";
import Stack from "../ui/Stack";

/** The free text that counts as use of `item`. */
export default function MatchesPanel({ item }) {
  const { api, feedback } = useRuntime();
  const removeMatch = useAction(async ({ id, desc }) => {
    await api.deleteMaterialMatch(item.id, id);
    feedback.showToast(`“${desc}” is back among the typed materials.`);
  });
  if (item.matches.length === 0) return null;

  return (
    <Panel title="Also typed as">
      <Stack gap="none">
        {item.matches.map((match) => (
          <ListRow
            key={match.id}
            title={match.desc}
            trailing={
              <IconButton
                icon="close"
                label={`Unmatch ${match.desc}`}
                onPress={() => removeMatch.run(match)}
              />
            }
          />
        ))}
      </Stack>
    </Panel>
  );
}
