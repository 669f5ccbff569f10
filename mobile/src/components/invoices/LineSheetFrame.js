import FormSheet from "../form/FormSheet";
import Banner from "../ui/Banner";
import Button from "../ui/Button";

/** The sheet around the fields of a priced line or a percentage line. */
export default function LineSheetFrame({
  line,
  wasRemoved,
  onRemove,
  children,
  ...sheetProps
}) {
  return (
    <FormSheet
      icon="list"
      subjectId={line?.id}
      submitLabel="Save line"
      {...sheetProps}
    >
      {wasRemoved && (
        <Banner
          tone="amber"
          message="Someone else has removed this line. Saving puts it back."
        />
      )}
      {children}
      {line && !wasRemoved && (
        <Button
          label="Remove line"
          icon="trash-outline"
          variant="dangerTinted"
          onPress={onRemove}
        />
      )}
    </FormSheet>
  );
}
