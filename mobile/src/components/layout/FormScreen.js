import { StyleSheet } from "react-native";

import { sizes } from "../../constants/spacing";
import { useIsWide } from "../../hooks/useIsWide";
import { useInterruptedForm } from "../../hooks/forms/useInterruptedForm";
import { useLeaveGuard } from "../../hooks/forms/useLeaveGuard";
import FormError from "../form/FormError";
import RestoredFields from "../form/RestoredFields";
import SubmitButton from "../form/SubmitButton";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import ScrollScreen from "./ScrollScreen";
import {
  InvalidViewsContext,
  useScrollToFirstError,
} from "./useScrollToFirstError";

/**
 * A screen for a `form` from useSchemaForm, with its Save button and errors in the footer. It
 * saves once, so `onSaved` must leave the screen. A form that `keepsDraft` can be left freely.
 * `summary` stands above the buttons, and says what will be saved.
 */
export default function FormScreen({
  form,
  submitLabel = "Save",
  secondaryButton,
  summary,
  keepsDraft = false,
  children,
  ...screenProps
}) {
  const isWide = useIsWide();
  const { invalidViews, scrollViewRef, contentRef } = useScrollToFirstError(
    form.control,
  );
  useLeaveGuard(form, !keepsDraft);
  const isRestored = useInterruptedForm(form, {
    title: screenProps.title,
    isEnabled: !keepsDraft,
  });

  // useForm renders a second time before the first paint, to set `isReady`. The fields wait for that render.
  if (!form.formState.isReady) return null;

  // The button stays on screen during the closing transition.
  function handleSubmit() {
    if (!form.hasSaved()) form.submit();
  }

  const footer = (
    <Stack gap="sm" style={styles.footer}>
      {summary}
      <FormError control={form.control} />
      <Row wrap style={styles.buttons}>
        {secondaryButton}
        <SubmitButton
          form={form}
          label={submitLabel}
          grow={!isWide}
          onPress={handleSubmit}
          style={isWide && styles.submit}
        />
      </Row>
    </Stack>
  );
  return (
    <InvalidViewsContext value={invalidViews}>
      <ScrollScreen
        {...screenProps}
        isNarrow
        canRefresh={false}
        footer={footer}
        scrollViewRef={scrollViewRef}
        contentRef={contentRef}
      >
        <RestoredFields isRestored={isRestored}>{children}</RestoredFields>
      </ScrollScreen>
    </InvalidViewsContext>
  );
}

const styles = StyleSheet.create({
  footer: { maxWidth: sizes.form },
  buttons: { justifyContent: "flex-end" },
  submit: { minWidth: 160 },
});
