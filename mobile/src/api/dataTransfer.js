export function createDataTransferApi(http) {
  return {
    describeFullExportDownload: () => http.describeDownload("/export"),
  };
}
