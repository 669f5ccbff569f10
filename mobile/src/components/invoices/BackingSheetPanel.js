import { useState } from "react";
import { useNavigation } from "@react-navigation/native";

import { useAction } from "../../hooks/useAction";
import { useApiQuery } from "../../hooks/useApiQuery";
import { useFeatureUsage } from "../../hooks/useFeatureUsage";
import { useDraftWrites } from "../../hooks/forms/useDraftWrites";
import { listPhotos } from "../../utils/photos";
import PhotoGrid from "../photos/PhotoGrid";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import CheckboxRow from "../ui/CheckboxRow";
import Panel from "../ui/Panel";
import Typography from "../ui/Typography";
import BackingPhotosSheet from "./BackingPhotosSheet";

export const ADD_BACKING_SHEET_LABEL = "Add a backing sheet to the PDF";

function MissingTitlesBanner({ invoiceId }) {
  const navigation = useNavigation();
  const hasMissingTitle = useApiQuery(
    "getBackingSheet",
    invoiceId,
  ).data?.workOrders.some(({ labor }) =>
    labor.some(({ jobTitle }) => !jobTitle),
  );
  if (!hasMissingTitle) return null;
  return (
    <Banner
      tone="amber"
      message="Someone who did this work has no job title, and will be printed as “Staff”."
      action={{
        label: "Open Staff",
        onPress: () => navigation.navigate("Staff"),
      }}
    />
  );
}

export default function BackingSheetPanel({ invoice }) {
  const { id, status, hasBackingSheet, backingPhotoKeys } = invoice;
  const usage = useFeatureUsage();
  const writes = useDraftWrites(id);
  const patchDraft = useAction(writes.patchDraft);
  const [isChoosingPhotos, setIsChoosingPhotos] = useState(false);
  const isDraft = status === "draft";
  if (!hasBackingSheet) {
    return (
      isDraft &&
      usage.backingSheets && (
        <Button
          label={ADD_BACKING_SHEET_LABEL}
          variant="link"
          isBusy={patchDraft.isRunning}
          onPress={() => patchDraft.run({ hasBackingSheet: true })}
        />
      )
    );
  }

  return (
    <Panel title="Backing sheet">
      {isDraft ? (
        <CheckboxRow
          title={ADD_BACKING_SHEET_LABEL}
          subtitle="The place, hours and rates by job title and machine, materials, bills and photos"
          isChecked
          onChange={() => patchDraft.run({ hasBackingSheet: false })}
        />
      ) : (
        <Typography variant="secondary">
          It follows the invoice in the PDF.
        </Typography>
      )}
      <PhotoGrid
        photos={listPhotos({ photoKeys: backingPhotoKeys })}
        size={72}
      />
      {isDraft && (
        <>
          <Button
            label="Choose photos"
            icon="images-outline"
            variant="tinted"
            onPress={() => setIsChoosingPhotos(true)}
          />
          <MissingTitlesBanner invoiceId={id} />
        </>
      )}
      {isChoosingPhotos && (
        <BackingPhotosSheet
          invoice={invoice}
          writes={writes}
          onClose={() => setIsChoosingPhotos(false)}
        />
      )}
    </Panel>
  );
}
