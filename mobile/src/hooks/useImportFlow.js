import { useState } from "react";
import { useMutation } from "@tanstack/react-query";
import { mergeImportOptions } from "@townkeep/domain/imports.js";
import { MAX_IMPORT_BYTES } from "@townkeep/domain/limits.js";

import { useRuntime } from "../services/RuntimeContext";
import { useLocalAction } from "./useAction";

// Choosing a key's column on screen does not vouch for its matches, so the server is told to ask.
function buildRequest(kind, file, edits) {
  const options = mergeImportOptions(
    { kind, keyMatches: "ask" },
    ...edits.map((edit) => edit.options),
  );
  return { file, edits, options };
}

/**
 * The state of one import of `kind`. Every change to the file or its options asks the server for a
 * new `preview`. `edits` lists those changes; an answer also has its `question` and a `label`.
 */
export function useImportFlow(kind) {
  const { api, queryClient, services } = useRuntime();
  const [request, setRequest] = useState(null);
  // Kept apart from the mutation, so that the columns stay on screen while it runs or fails.
  const [preview, setPreview] = useState(null);
  const previewMutation = useMutation({
    mutationFn: api.previewImport,
    networkMode: "always",
  });
  const importMutation = useMutation({
    mutationFn: api.importFile,
    networkMode: "always",
    onSettled() {
      queryClient.invalidateQueries();
    },
  });

  function requestPreview(nextRequest) {
    setRequest(nextRequest);
    importMutation.reset();
    // This callback runs only for the latest call, so a slow older answer is ignored.
    previewMutation.mutate(nextRequest, {
      onSuccess: (data) => setPreview(data),
    });
  }

  function setEdits(edits) {
    requestPreview(buildRequest(kind, request.file, edits));
  }

  function buildRequestWithSkippedRows() {
    return {
      ...request,
      options: { ...request.options, includeSkippedRows: true },
    };
  }

  const pickFile = useLocalAction(async () => {
    const file = await services.documents.pickFile();
    if (!file) return;
    if (file.size > MAX_IMPORT_BYTES)
      throw new Error(
        `A file can be at most ${MAX_IMPORT_BYTES / 1024 / 1024} MB. Split it into several files.`,
      );
    setPreview(null);
    requestPreview(buildRequest(kind, file, []));
  });

  const downloadSkippedRows = useLocalAction(async () => {
    const { skippedRowsCsv } =
      importMutation.data ??
      (await api.previewImport(buildRequestWithSkippedRows()));
    await services.documents.shareText({
      text: skippedRowsCsv,
      fileName: "skipped-rows.csv",
      mimeType: "text/csv",
    });
  });

  return {
    ...request,
    preview,
    hasOutcome: Boolean(preview) && !preview.question,
    previewError: previewMutation.error,
    isPreviewing: previewMutation.isPending,
    result: importMutation.data,
    importError: importMutation.error,
    isImporting: importMutation.isPending,
    pickFile,
    downloadSkippedRows,
    retryPreview: () => requestPreview(request),
    startImport: () => importMutation.mutate(buildRequestWithSkippedRows()),

    changeOptions: (options) => setEdits([...request.edits, { options }]),
    changeSheet: (sheet) =>
      setEdits([{ options: { sheet, defaults: request.options.defaults } }]),
    answerQuestion: (choice) =>
      setEdits([...request.edits, { ...choice, question: preview.question }]),
    clearAnswer: (answer) =>
      setEdits(request.edits.filter((edit) => edit !== answer)),

    reset() {
      importMutation.reset();
      setRequest(null);
    },
  };
}
