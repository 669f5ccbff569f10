import { useState } from "react";
import { formatNumber } from "@townkeep/domain/format.js";
import { useController } from "react-hook-form";

import IconButton from "../ui/IconButton";
import Input from "../ui/Input";
import Field from "./Field";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false };

const INPUT_PROPS_BY_KIND = {
  text: {},
  name: { autoCapitalize: "words", autoCorrect: false },
  multiline: { multiline: true },
  code: VERBATIM,
  url: { ...VERBATIM, inputMode: "url", icon: "globe-outline" },
  email: { ...VERBATIM, inputMode: "email", icon: "mail-outline" },
  phone: { inputMode: "tel", icon: "call-outline" },
  decimal: { inputMode: "decimal", selectTextOnFocus: true },
  integer: { inputMode: "numeric", selectTextOnFocus: true },
  password: {
    ...VERBATIM,
    autoComplete: "current-password",
    icon: "lock-closed-outline",
  },
};

/** `kind` chooses the keypad. `characterLimit` shows a counter and never cuts off pasted text. */
export default function TextField({
  control,
  name,
  label,
  hint,
  kind = "text",
  characterLimit,
  style,
  ...inputProps
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isRevealed, setIsRevealed] = useState(false);
  const text = String(value ?? "");
  const counter =
    characterLimit && text
      ? `${formatNumber(text.length)} of ${formatNumber(characterLimit)} characters`
      : null;

  const passwordProps = kind === "password" && {
    secureTextEntry: !isRevealed,
    trailing: (
      <IconButton
        icon={isRevealed ? "eye-off-outline" : "eye-outline"}
        label={isRevealed ? "Hide characters" : "Show characters"}
        onPress={() => setIsRevealed(!isRevealed)}
      />
    ),
  };

  return (
    <Field
      label={label}
      hint={hint ?? counter}
      error={error?.message}
      style={style}
    >
      <Input
        aria-label={label}
        {...INPUT_PROPS_BY_KIND[kind]}
        {...passwordProps}
        {...inputProps}
        ref={ref}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={Boolean(error)}
      />
    </Field>
  );
}
