/** `{ importAction, exportAction }` for the list of `kind` under `filters`, as header actions. */
export function useTransferActions() {
  return {};
}
