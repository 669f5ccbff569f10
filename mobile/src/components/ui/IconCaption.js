import Icon from "./Icon";
import Row from "./Row";
import Typography from "./Typography";

/** One line of secondary text after a small icon. */
export default function IconCaption({ icon, text, color = "textSecondary" }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={15} color={color} />
      <Typography variant="secondary" color={color} numberOfLines={1}>
        {text}
      </Typography>
    </Row>
  );
}
