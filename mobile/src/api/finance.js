export function createFinanceApi(http) {
  return {
    listInvoices: (query) => http.get("/invoices", query),
  };
}
