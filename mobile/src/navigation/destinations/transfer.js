export const TRANSFER_DESTINATIONS = [];
