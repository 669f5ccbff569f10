import HeroCard from "./HeroCard";
import Row from "./Row";
import Rule from "./Rule";
import Stack from "./Stack";
import Typography from "./Typography";

/** A HeroCard with one large `value` above its `parts`, each of which is `{ label, value }`. */
export default function FigureHero({ caption, label, value, note, parts }) {
  return (
    <HeroCard>
      {caption ? (
        <Typography variant="label" color="onNavy">
          {caption}
        </Typography>
      ) : null}
      <Stack gap="xs" role="group" aria-label={label}>
        <Typography variant="overline" color="onNavyMuted">
          {label}
        </Typography>
        <Typography variant="hero" color="onNavy">
          {value}
        </Typography>
        {note ? (
          <Typography variant="label" color="onNavy">
            {note}
          </Typography>
        ) : null}
      </Stack>
      {parts.length > 0 && (
        <>
          <Rule color="onNavyRule" />
          <Row spread wrap>
            {parts.map((part) => (
              <Stack key={part.label} gap="none">
                <Typography variant="title" color="onNavy">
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
