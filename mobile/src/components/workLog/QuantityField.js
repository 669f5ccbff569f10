import { StyleSheet } from "react-native";
import { parseDecimal } from "@townkeep/domain/decimals.js";
import { formatNumber } from "@townkeep/domain/format.js";
import { MAX_DECIMAL_PLACES } from "@townkeep/domain/limits.js";
import round from "lodash/round";
import { useController } from "react-hook-form";

import { sizes } from "../../constants/spacing";
import { joinFacts } from "../../utils/text";
import Field from "../form/Field";
import IconButton from "../ui/IconButton";
import Input from "../ui/Input";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import Typography from "../ui/Typography";

const LABEL = "How many?";

/** A stepper for the optional `quantity`. `loggedQuantity` is shown so that a colleague does not count it again. */
export default function QuantityField({ control, unit, loggedQuantity }) {
  const { field, fieldState } = useController({ control, name: "quantity" });
  const text = String(field.value ?? "");

  function stepBy(delta) {
    const quantity = round(
      (parseDecimal(text).value ?? 0) + delta,
      MAX_DECIMAL_PLACES,
    );
    field.onChange(quantity > 0 ? String(quantity) : "");
  }

  return (
    <Field error={fieldState.error?.message}>
      <Row gap="xs">
        <Stack gap="none" grow>
          <Typography variant="strong">{LABEL}</Typography>
          <Typography variant="caption">
            {joinFacts(
              unit,
              loggedQuantity
                ? `${formatNumber(loggedQuantity)} logged so far`
                : "whole crew",
            )}
          </Typography>
        </Stack>
        <IconButton
          icon="remove"
          label="One fewer"
          variant="outlined"
          disabled={!text}
          onPress={() => stepBy(-1)}
        />
        <Input
          aria-label={LABEL}
          inputMode="decimal"
          selectTextOnFocus
          value={text}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          hasError={fieldState.invalid}
          frameStyle={styles.input}
        />
        <IconButton
          icon="add"
          label="One more"
          variant="outlined"
          onPress={() => stepBy(1)}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { width: 92, minHeight: sizes.touchTarget },
});
