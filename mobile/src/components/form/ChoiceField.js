import { StyleSheet } from "react-native";
import { useController } from "react-hook-form";

import { palette, tones } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { sizes, space } from "../../constants/spacing";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import Touchable from "../ui/Touchable";
import Typography from "../ui/Typography";
import Field from "./Field";

/** A short choice among `options` (`{ value, label, icon, tone }`), as a grid of buttons. */
export default function ChoiceField({ control, name, label, options }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <Row role="radiogroup" aria-label={label} wrap>
        {options.map(({ value, label: optionLabel, icon, tone = "brand" }) => {
          const isSelected = value === field.value;
          const ink = isSelected ? { tone } : { color: "textSecondary" };
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(value)}
              style={[
                styles.option,
                isSelected && {
                  borderColor: tones[tone].ink,
                  backgroundColor: tones[tone].fill,
                },
              ]}
            >
              {(isSelected || icon) && (
                <Icon
                  name={isSelected ? "checkmark-circle" : icon}
                  size={18}
                  {...ink}
                />
              )}
              <Typography variant="strong" {...ink}>
                {optionLabel}
              </Typography>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexBasis: 140,
    minHeight: sizes.input,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: space.xs,
    borderRadius: corners.control,
    borderWidth: 1.5,
    borderColor: palette.handle,
    backgroundColor: palette.card,
  },
});
