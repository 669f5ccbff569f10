export function createFinanceApi(http) {
  return {
    listInvoices: (query) => http.get("/invoices", { ...query, lines: false }),
    getInvoiceSummary: () => http.get("/invoices/summary"),
    listBillingParties: (query) => http.get("/invoices/billing-parties", query),
    getInvoice: (id) => http.get(`/invoices/${id}`),
    createInvoice: (invoice) => http.post("/invoices", invoice),
    patchInvoice: (id, patch) => http.patch(`/invoices/${id}`, patch),
    applyInvoiceAction: (id, actionName, body) =>
      http.post(`/invoices/${id}/${actionName}`, body),
    previewInvoice: (workOrderIds) =>
      http.post("/invoices/preview", { workOrderIds }),
    billLateWork: (id) => http.post(`/invoices/${id}/bill-late-work`),
    createInvoiceLine: (id, line) => http.post(`/invoices/${id}/lines`, line),
    patchInvoiceLine: (id, lineId, patch) =>
      http.patch(`/invoices/${id}/lines/${lineId}`, patch),
    deleteInvoiceLine: (id, lineId) =>
      http.delete(`/invoices/${id}/lines/${lineId}`),
    createPayment: (id, payment) =>
      http.post(`/invoices/${id}/payments`, payment),
    deletePayment: (id, paymentId) =>
      http.delete(`/invoices/${id}/payments/${paymentId}`),
    getBackingSheet: (id) => http.get(`/invoices/${id}/backing-sheet`),
    listInvoicePhotos: (id) => http.get(`/invoices/${id}/photos`),

    getReport: (query) => http.get("/reports", query),
    listReportOrders: (query) => http.get("/reports/orders", query),
    describeReportDownload: (query) =>
      http.describeDownload("/reports.csv", query),
    describeWorkLogDownload: (range) =>
      http.describeDownload("/reports/work-log.csv", range),

    listSavedReports: (query) => http.get("/saved-reports", query),
    createSavedReport: (report) => http.post("/saved-reports", report),
    patchSavedReport: (id, patch) => http.patch(`/saved-reports/${id}`, patch),
    deleteSavedReport: (id) => http.delete(`/saved-reports/${id}`),
  };
}
