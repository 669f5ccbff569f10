export default function FullExportRow() {
  return null;
}
