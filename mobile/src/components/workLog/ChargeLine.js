import { ScrollView, StyleSheet } from "react-native";
import { formatDuration } from "@townkeep/domain/format.js";
import { getDurationMs } from "@townkeep/domain/timeSpans.js";
import without from "lodash/without";
import { useWatch } from "react-hook-form";

import { corners } from "../../constants/corners";
import { sizes, space } from "../../constants/spacing";
import { getDisplayName } from "../../utils/text";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import Typography from "../ui/Typography";

// The half row shows that a large crew scrolls.
const MAX_VISIBLE_ROWS = 2.5;

function ChargeButton({ name, onPress }) {
  return (
    <Touchable
      aria-label={`Remove ${name}`}
      onPress={onPress}
      style={styles.charge}
    >
      <Typography variant="label" color="royalNavy" numberOfLines={1}>
        {name}
      </Typography>
      <Icon name="close-circle" size={16} color="textMuted" />
    </Touchable>
  );
}

/** Who and what the log `form` will charge. A tap removes one. Machines come first, so none is out of view. */
export default function ChargeLine({ form, resolveCharges, isTiming }) {
  const [start, end, overtime, memberIds, equipmentIds] = useWatch({
    control: form.control,
    name: ["start", "end", "overtime", "memberIds", "equipmentIds"],
  });
  const { members, equipment } = resolveCharges({ memberIds, equipmentIds });
  const duration =
    end && !isTiming ? formatDuration(getDurationMs({ start, end })) : "Time";

  function renderCharges(fieldName, records) {
    return records.map(({ id, ...record }) => (
      <ChargeButton
        key={id}
        name={getDisplayName(record)}
        onPress={() =>
          form.setValue(fieldName, without(form.getValues(fieldName), id), {
            shouldDirty: true,
          })
        }
      />
    ));
  }

  return (
    <ScrollView
      role="group"
      aria-label="Charged"
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      <Typography variant="strong">
        {`${duration}${overtime ? " overtime" : ""} for${members.length + equipment.length === 0 ? " nobody yet" : ""}`}
      </Typography>
      {renderCharges("equipmentIds", equipment)}
      {renderCharges("memberIds", members)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {
    flexGrow: 0,
    maxHeight: MAX_VISIBLE_ROWS * sizes.touchTarget,
    marginTop: -space.md,
    marginBottom: -space.sm,
  },
  line: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
  },
  charge: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    borderRadius: corners.tag,
    outlineOffset: -2,
  },
});
