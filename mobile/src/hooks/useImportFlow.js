import { useState } from "react";
import { useMutation } from "@tanstack/react-query";
import { MAX_IMPORT_BYTES } from "@townkeep/domain/limits.js";
import omit from "lodash/omit";

import { useRuntime } from "../services/RuntimeContext";
import { useLocalAction } from "./useAction";

/**
 * The state of one import of `kind`. Every change to the file or its options asks the server for a
 * new `preview`. `answers` maps the option of each answered question to the choice that was made.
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
    requestPreview({ file, options: { kind }, answers: {} });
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

    changeOptions: (changes) =>
      requestPreview({
        ...request,
        options: { ...request.options, ...changes },
      }),

    changeSheet: (sheet) =>
      requestPreview({
        ...request,
        options: { kind, sheet, defaults: request.options.defaults },
        answers: {},
      }),

    answerQuestion: (option, choice) =>
      requestPreview({
        ...request,
        options: {
          ...request.options,
          ...choice.options,
          columns: { ...request.options.columns, ...choice.options.columns },
        },
        answers: { ...request.answers, [option]: choice },
      }),

    clearAnswer: (option) =>
      requestPreview({
        ...request,
        options: omit(
          request.options,
          Object.keys(request.answers[option].options),
        ),
        answers: omit(request.answers, option),
      }),
  };
}
