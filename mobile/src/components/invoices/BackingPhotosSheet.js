import { StyleSheet, View } from "react-native";
import { patchInvoiceSchema } from "@townkeep/domain/schemas/invoices.js";
import xor from "lodash/xor";
import { useController } from "react-hook-form";

import { palette } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { space } from "../../constants/spacing";
import { useApiQuery } from "../../hooks/useApiQuery";
import { useRecordForm } from "../../hooks/forms/useRecordForm";
import { useVisibleRows } from "../../hooks/useVisibleRows";
import FormSheet from "../form/FormSheet";
import Field from "../form/Field";
import Photo from "../photos/Photo";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import QueryStatus from "../ui/QueryStatus";
import Row from "../ui/Row";
import Touchable from "../ui/Touchable";
import Typography from "../ui/Typography";

function PhotoChoice({ photoKey, label, isChosen, onPress }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChosen}
      aria-label={label}
      onPress={onPress}
    >
      <Photo photo={{ key: photoKey, copyId: photoKey }} size={100} />
      <View style={styles.mark}>
        <Icon
          name={isChosen ? "checkmark-circle" : "ellipse-outline"}
          size={26}
          color={isChosen ? "royalNavy" : "textMuted"}
        />
      </View>
    </Touchable>
  );
}

/** `writes` is from useDraftWrites. */
export default function BackingPhotosSheet({ invoice, writes, onClose }) {
  const query = useApiQuery("listInvoicePhotos", invoice.id);
  const { visibleRows, showMoreAction } = useVisibleRows(
    query.data?.items ?? [],
  );
  const form = useRecordForm({
    schema: patchInvoiceSchema,
    record: invoice,
    defaultValues: { backingPhotoKeys: invoice.backingPhotoKeys },
    patch: (id, patch) => writes.patchDraft(patch),
    onSaved: onClose,
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: "backingPhotoKeys",
  });

  return (
    <FormSheet
      title="Photos to print"
      icon="images-outline"
      form={form}
      submitLabel="Save photos"
      onClose={onClose}
    >
      {!query.data && <QueryStatus query={query} />}
      {query.data?.items.length === 0 && (
        <Typography variant="secondary">
          These work orders have no photos. Add some in a work order&apos;s
          comments.
        </Typography>
      )}
      <Field error={fieldState.error?.message}>
        <Row wrap>
          {visibleRows.map(({ key }, index) => (
            <PhotoChoice
              key={key}
              photoKey={key}
              label={`Photo ${index + 1}`}
              isChosen={field.value.includes(key)}
              onPress={() => field.onChange(xor(field.value, [key]))}
            />
          ))}
        </Row>
      </Field>
      {showMoreAction && <Button variant="quiet" {...showMoreAction} />}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: "absolute",
    top: space.xs,
    right: space.xs,
    borderRadius: corners.round,
    backgroundColor: palette.card,
  },
});
