import { getThreadFieldName } from "@townkeep/domain/comments.js";

import FilesField from "../files/FilesField";
import TextField from "../form/TextField";
import PhotosField from "../photos/PhotosField";
import Stack from "../ui/Stack";

const AUDIENCE_HINTS = {
  workOrderId: "The office and everyone assigned can read this.",
  issueId: "Only the office can read this. It is not sent to the resident.",
  assetId: "Only the office can read this.",
  invoiceId: "Only administrators can read this. It is not on the invoice.",
};

/** The fields of commentFormSchema. */
export default function CommentFields({ form, thread }) {
  return (
    <>
      <Stack gap="lg">
        <TextField
          control={form.control}
          name="text"
          label="Comment"
          kind="multiline"
          hint={AUDIENCE_HINTS[getThreadFieldName(thread.filter)]}
        />
        <PhotosField form={form} />
        <FilesField form={form} />
      </Stack>
    </>
  );
}
