import Stack from "../ui/Stack";
import Typography from "../ui/Typography";

/** A label above any control, with its error or hint below. */
export default function Field({ label, hint, error, style, children }) {
  return (
    <Stack gap="xs" style={style}>
      {label ? <Typography variant="strong">{label}</Typography> : null}
      {children}
      {error ? (
        <Typography role="alert" variant="label" tone="red">
          {error}
        </Typography>
      ) : null}
      {hint && !error ? (
        <Typography variant="caption">{hint}</Typography>
      ) : null}
    </Stack>
  );
}
