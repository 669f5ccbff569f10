export const FINANCE_DESTINATIONS = [];
