import Card from "../ui/Card";
import IconTile from "../ui/IconTile";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import Typography from "../ui/Typography";

/** The card that opens an asset's or an equipment item's page. */
export default function RecordHeading({
  icon,
  tone,
  title,
  subtitle,
  tags,
  children,
}) {
  return (
    <Card>
      <Row gap="lg">
        <IconTile icon={icon} tone={tone} size={60} />
        <Stack gap="xs" grow>
          <Typography variant="heading" level={2}>
            {title}
          </Typography>
          {subtitle ? (
            <Typography variant="secondary">{subtitle}</Typography>
          ) : null}
          {tags ? (
            <Row gap="xs" wrap>
              {tags}
            </Row>
          ) : null}
        </Stack>
      </Row>
      {children}
    </Card>
  );
}
