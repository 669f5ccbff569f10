import { StyleSheet } from "react-native";

import { corners } from "../../constants/corners";
import { space } from "../../constants/spacing";
import { useIsWide } from "../../hooks/useIsWide";
import HeroCard from "./HeroCard";
import Row from "./Row";
import Rule from "./Rule";
import Stack from "./Stack";
import Typography from "./Typography";

const MAX_PHONE_ROW_PARTS = 3;

/** A HeroCard with one large `value` above its `parts`, each of which is `{ label, value }`. */
export default function FigureHero({
  caption,
  label,
  value,
  note,
  parts,
  isCompact = false,
}) {
  const isWide = useIsWide();
  const hasTwoColumns =
    !isWide && !isCompact && parts.length > MAX_PHONE_ROW_PARTS;
  const TotalLayout = isCompact ? Row : Stack;
  return (
    <HeroCard style={isCompact && styles.compactCard}>
      {caption ? (
        <Typography variant="label" color="onNavy">
          {caption}
        </Typography>
      ) : null}
      <TotalLayout
        gap="xs"
        role="group"
        aria-label={label}
        style={isCompact && styles.compactTotal}
      >
        <Typography variant="overline" color="onNavyMuted">
          {label}
        </Typography>
        <Typography variant={isCompact ? "heading" : "hero"} color="onNavy">
          {value}
        </Typography>
        {note ? (
          <Typography variant="label" color="onNavy">
            {note}
          </Typography>
        ) : null}
      </TotalLayout>
      {parts.length > 0 && (
        <>
          <Rule color="onNavyRule" />
          <Row spread wrap>
            {parts.map((part) => (
              <Stack
                key={part.label}
                gap="none"
                style={hasTwoColumns && styles.column}
              >
                <Typography
                  variant={isCompact ? "label" : "title"}
                  color="onNavy"
                >
                  {part.value}
                </Typography>
                <Typography variant="caption" color="onNavyMuted">
                  {part.label}
                </Typography>
              </Stack>
            ))}
          </Row>
        </>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexBasis: "45%" },
  compactCard: { gap: space.sm, padding: space.lg, borderRadius: corners.card },
  compactTotal: { flexWrap: "wrap", justifyContent: "space-between" },
});
