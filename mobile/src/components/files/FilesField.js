import { formatFileSize } from "@townkeep/domain/format.js";
import {
  MAX_PDFS_PER_RECORD,
  MAX_UPLOAD_BYTES,
} from "@townkeep/domain/limits.js";
import { useController } from "react-hook-form";

import { useLocalAction } from "../../hooks/useAction";
import { useServices } from "../../services/RuntimeContext";
import Field from "../form/Field";
import Button from "../ui/Button";
import Stack from "../ui/Stack";
import FileRow from "./FileRow";

const MAX_SIZE_TEXT = formatFileSize(MAX_UPLOAD_BYTES);

// The server decides by content. This only catches a wrong choice while it is easy to correct.
function assertAttachable({ name, size }) {
  if (!/\.pdf$/i.test(name)) throw new Error(`${name} is not a PDF.`);
  if (size > MAX_UPLOAD_BYTES)
    throw new Error(`A PDF can be at most ${MAX_SIZE_TEXT}.`);
}

/**
 * Edits the `files` of a useSchemaForm `form`. A picked PDF waits in `photoStore`, like a photo,
 * until it is uploaded.
 */
export default function FilesField({ form }) {
  const { documents, photoStore, createId } = useServices();
  const { field, fieldState } = useController({
    control: form.control,
    name: "files",
  });
  const files = field.value;

  async function storeFile({ uri, name, size }) {
    const key = createId();
    await photoStore.save(key, uri);
    field.onChange([
      ...form.getValues("files"),
      { key, name, size, isLocal: true },
    ]);
  }

  const addFile = useLocalAction(async () => {
    const file = await documents.pickFile("application/pdf");
    if (!file) return;
    assertAttachable(file);
    await form.delaySubmitUntil(storeFile(file));
  });

  function handleRemove({ key }) {
    field.onChange(files.filter((file) => file.key !== key));
  }

  return (
    <Field
      label="PDFs"
      hint={`Up to ${MAX_PDFS_PER_RECORD} files of ${MAX_SIZE_TEXT} each`}
      error={fieldState.error?.message}
    >
      <Stack gap="sm">
        <Button
          label="Attach a PDF"
          icon="attach"
          variant="tinted"
          disabled={files.length >= MAX_PDFS_PER_RECORD}
          isBusy={addFile.isRunning}
          onPress={addFile.run}
        />
        {files.map((file) => (
          <FileRow key={file.key} file={file} onRemove={handleRemove} />
        ))}
      </Stack>
    </Field>
  );
}
