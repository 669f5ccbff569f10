import { StyleSheet } from "react-native";
import {
  formatAttribute,
  getReplacementYear,
  listAllFields,
} from "@townkeep/domain/assetClasses.js";
import compact from "lodash/compact";
import difference from "lodash/difference";
import isNil from "lodash/isNil";
import map from "lodash/map";

import { useFormat } from "../../hooks/useFormat";
import { usePickList } from "../../hooks/usePickList";
import Panel from "../ui/Panel";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import Typography from "../ui/Typography";

/** Each field of the class, then the values that a retired field or a former class left. */
function listFieldFacts({ attributes = {} }, assetClass, assetClasses) {
  const currentFields = assetClass?.fields ?? [];
  const knownFields = [assetClass, ...assetClasses].flatMap(listAllFields);
  const formerFields = difference(
    Object.keys(attributes),
    map(currentFields, "key"),
  )
    .filter((key) => !isNil(attributes[key]))
    .map((key) => {
      const field = knownFields.find((candidate) => candidate.key === key);
      return { ...field, key, label: `${field?.label ?? key} (retired)` };
    });
  return [...currentFields, ...formerFields].map((field) => {
    const value = attributes[field.key];
    return {
      key: `attributes.${field.key}`,
      label: field.label,
      text: isNil(value) ? null : formatAttribute(field, value),
    };
  });
}

/** Renders nothing for an asset with no fields and no install year. */
export default function AssetFactsPanel({ asset }) {
  const { formatMoney } = useFormat();
  const { query, items: assetClasses } = usePickList("assetClasses");
  const assetClass = assetClasses.find(({ id }) => id === asset.classId);
  const { installYear, replacementCost } = asset;
  const replacementYear = getReplacementYear(asset, assetClass);

  const facts = compact([
    ...(query.data ? listFieldFacts(asset, assetClass, assetClasses) : []),
    installYear && { label: "Install year", text: installYear },
    replacementYear && { label: "Replacement year", text: replacementYear },
    !isNil(replacementCost) && {
      label: "Replacement cost",
      text: formatMoney(replacementCost),
    },
  ]);
  if (facts.length === 0) return null;
  return (
    <Panel title="Details" icon="list-outline">
      <Row gap="md" align="flex-start" wrap>
        {facts.map(({ key, label, text }) => (
          <Stack key={key ?? label} gap="xs" style={styles.fact}>
            <Typography variant="overline">{label}</Typography>
            <Typography variant={text ? "strong" : "secondary"} selectable>
              {text ?? "Not recorded"}
            </Typography>
          </Stack>
        ))}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  fact: { width: "46%" },
});
