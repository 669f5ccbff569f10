import { StyleSheet, View } from "react-native";
import {
  CHECKLIST_RESULT_LABELS,
  resolveResult,
} from "@townkeep/domain/checklists.js";
import { getLabel } from "@townkeep/domain/enums.js";

import { useFormat } from "../../hooks/useFormat";
import { listPhotos } from "../../utils/photos";
import { joinFacts } from "../../utils/text";
import SyncTag from "../outbox/SyncTag";
import PhotoGrid from "../photos/PhotoGrid";
import CheckboxRow from "../ui/CheckboxRow";
import Chip from "../ui/Chip";
import InsetPanel from "../ui/InsetPanel";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import Typography from "../ui/Typography";

/** The checkbox passes the item. `onAnswer` takes a result, or null to clear it. */
export default function ChecklistRow({ item, disabled, onAnswer }) {
  const { formatRecentTime } = useFormat();
  const result = resolveResult(item);
  const photos = listPhotos(item);
  const toggleResult = (value) => onAnswer(result === value ? null : value);

  return (
    <Stack gap="xs">
      <Row gap="xs">
        <View style={styles.checkbox}>
          <CheckboxRow
            title={item.text}
            subtitle={
              result &&
              joinFacts(
                getLabel(CHECKLIST_RESULT_LABELS, result),
                item.doneByName,
                formatRecentTime(item.doneAt),
              )
            }
            isChecked={result === "pass"}
            disabled={disabled}
            onChange={() => toggleResult("pass")}
          />
        </View>
        <Chip
          label="Fail"
          aria-label={`Fail: ${item.text}`}
          isSelected={result === "fail"}
          disabled={disabled}
          onPress={() => onAnswer("fail")}
        />
        <Chip
          label="N/A"
          aria-label={`N/A: ${item.text}`}
          isSelected={result === "not_applicable"}
          disabled={disabled}
          onPress={() => toggleResult("not_applicable")}
        />
      </Row>
      {(Boolean(item.note) || photos.length > 0) && (
        <InsetPanel>
          <Typography tone={result === "fail" ? "red" : undefined}>
            {item.note}
          </Typography>
          <PhotoGrid photos={photos} size={72} />
        </InsetPanel>
      )}
      {item.syncState === "needs_attention" && (
        <Row>
          <SyncTag syncState={item.syncState} />
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  checkbox: { flex: 1, minWidth: 0 },
});
