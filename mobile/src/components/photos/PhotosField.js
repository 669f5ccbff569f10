import { useEffect, useEffectEvent } from "react";
import { MAX_PHOTOS_PER_RECORD } from "@townkeep/domain/limits.js";
import { useController } from "react-hook-form";

import { useLocalAction } from "../../hooks/useAction";
import { useServices } from "../../services/RuntimeContext";
import Field from "../form/Field";
import Button from "../ui/Button";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import { listPhotos } from "./Photo";
import PhotoGrid from "./PhotoGrid";

/** Edits the `photoKeys` of a useSchemaForm `form`. A photo is stored durably as soon as it is picked. */
export default function PhotosField({ form }) {
  const { photoPicker, photoStore, createId } = useServices();
  const { field, fieldState } = useController({
    control: form.control,
    name: "photoKeys",
  });
  const photoKeys = field.value;
  const freeCount = MAX_PHOTOS_PER_RECORD - photoKeys.length;

  async function storePhotos(pickPhotos) {
    const uris = await pickPhotos(freeCount).catch((cause) => {
      throw new Error("That photo could not be read. Try another one.", {
        cause,
      });
    });
    for (const uri of uris) {
      const key = createId();
      await photoStore.save(key, uri);
      field.onChange([...form.getValues("photoKeys"), key]);
    }
  }

  const addPhotos = useLocalAction((pickPhotos) =>
    form.delaySubmitUntil(storePhotos(pickPhotos)),
  );

  const removePhoto = useLocalAction(async ({ key }) => {
    field.onChange(photoKeys.filter((otherKey) => otherKey !== key));
    // A photo that the form opened with can still belong to an outbox item.
    if (!form.formState.defaultValues.photoKeys.includes(key))
      await photoStore.remove(key);
  });

  const recoverPhotos = useEffectEvent(() =>
    addPhotos.run(photoPicker.recoverPhotos),
  );
  useEffect(() => {
    recoverPhotos();
  }, []);

  const buttonProps = {
    variant: "tinted",
    grow: true,
    disabled: freeCount <= 0,
    isBusy: addPhotos.isRunning,
  };
  return (
    <Field
      label="Photos"
      hint={`${photoKeys.length} of ${MAX_PHOTOS_PER_RECORD} photos`}
      error={fieldState.error?.message}
    >
      <Stack gap="sm">
        <PhotoGrid
          photos={listPhotos({ photoKeys })}
          onRemove={removePhoto.run}
        />
        <Row wrap>
          <Button
            {...buttonProps}
            label="Take photo"
            icon="camera-outline"
            onPress={() => addPhotos.run(photoPicker.takePhoto)}
          />
          <Button
            {...buttonProps}
            label="Choose photos"
            icon="images-outline"
            onPress={() => addPhotos.run(photoPicker.choosePhotos)}
          />
        </Row>
      </Stack>
    </Field>
  );
}
