import { StyleSheet } from "react-native";

import { useIsWide } from "../../hooks/useIsWide";
import Row from "../ui/Row";
import SearchField from "../ui/SearchField";
import SegmentTabs from "../ui/SegmentTabs";

const VIEW_OPTIONS = [
  { value: undefined, label: "List", icon: "list" },
  { value: "map", label: "Map", icon: "map-outline" },
];

/** Search and, with `hasMap`, the list or map switch. They edit `params.q` and `params.view`. */
export default function ListToolbar({
  searchLabel,
  params,
  onChange,
  hasMap = false,
  children,
}) {
  const isWide = useIsWide();
  return (
    <Row>
      <SearchField
        label={searchLabel}
        placeholder={hasMap && !isWide ? "Search" : searchLabel}
        value={params.q}
        onSearch={(q) => onChange({ q: q || undefined })}
        style={styles.search}
      />
      {children}
      {hasMap && (
        <SegmentTabs
          label="View"
          options={VIEW_OPTIONS}
          value={params.view}
          onChange={(view) => onChange({ view })}
          showsLabels={isWide}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
});
