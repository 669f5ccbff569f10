import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import Typography from "../ui/Typography";

/** The phone list card for staff, equipment, assets and similar records. `children` follow `facts`. */
export default function RecordCard({
  leading,
  title,
  facts,
  tags,
  onPress,
  children,
}) {
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        {leading}
        <Stack gap="xs" grow>
          <Typography variant="title" numberOfLines={2}>
            {title}
          </Typography>
          {facts ? (
            <Typography variant="secondary" numberOfLines={2}>
              {facts}
            </Typography>
          ) : null}
          {children}
          {tags ? (
            <Row gap="xs" wrap>
              {tags}
            </Row>
          ) : null}
        </Stack>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
    </Card>
  );
}
