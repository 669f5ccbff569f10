import { useEffect, useEffectEvent, useState } from "react";
import { useRoutePath } from "@react-navigation/native";
import { MAX_PHOTOS_PER_RECORD } from "@townkeep/domain/limits.js";
import { useController } from "react-hook-form";

import { useLocalAction } from "../../hooks/useAction";
import { useServices } from "../../services/RuntimeContext";
import { listPhotos } from "../../utils/photos";
import Field from "../form/Field";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import PhotoGrid from "./PhotoGrid";

function describeSkippedPhotos({ unreadableNames, excessNames }) {
  return [
    unreadableNames.length > 0 &&
      `Could not be read: ${unreadableNames.join(", ")}.`,
    excessNames.length > 0 &&
      `Left out, because ${MAX_PHOTOS_PER_RECORD} photos is the limit: ${excessNames.join(", ")}.`,
  ]
    .filter(Boolean)
    .join(" ");
}

/** Edits the `photoKeys` of a useSchemaForm `form`. A photo is stored durably as soon as it is picked. */
export default function PhotosField({ form }) {
  const { photoPicker, photoStore, createId } = useServices();
  const { field, fieldState } = useController({
    control: form.control,
    name: "photoKeys",
  });
  const formPath = useRoutePath();
  const [skippedMessage, setSkippedMessage] = useState("");
  const photoKeys = field.value;
  const freeCount = MAX_PHOTOS_PER_RECORD - photoKeys.length;

  async function storePhotos(uris) {
    for (const uri of uris) {
      const key = createId();
      await photoStore.save(key, uri);
      field.onChange([...form.getValues("photoKeys"), key]);
    }
  }

  async function storePickedPhotos(pickPhotos) {
    const selection = await pickPhotos(freeCount, formPath).catch((cause) => {
      throw new Error(
        "That could not be opened. Choose only photos, and try again.",
        { cause },
      );
    });
    setSkippedMessage(describeSkippedPhotos(selection));
    await storePhotos(selection.uris);
  }

  const addPhotos = useLocalAction((pickPhotos) =>
    form.delaySubmitUntil(storePickedPhotos(pickPhotos)),
  );

  const removePhoto = useLocalAction(async ({ key }) => {
    field.onChange(photoKeys.filter((otherKey) => otherKey !== key));
    // A photo that the form opened with can still belong to an outbox item.
    if (!form.formState.defaultValues.photoKeys.includes(key))
      await photoStore.remove(key);
  });

  const addRecoveredPhotos = useLocalAction((uris) =>
    form.delaySubmitUntil(storePhotos(uris)),
  );
  const recoverPhotos = useEffectEvent(() => {
    const uris = photoPicker.takeRecoveredUris?.(formPath) ?? [];
    if (uris.length > 0) addRecoveredPhotos.run(uris.slice(0, freeCount));
  });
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
        {skippedMessage ? (
          <Banner tone="amber" message={skippedMessage} />
        ) : null}
        <PhotoGrid
          photos={listPhotos({ photoKeys })}
          onRemove={removePhoto.run}
        />
      </Stack>
    </Field>
  );
}
