import ListRow from "./ListRow";

/** A labelled value beside an icon. Takes the other props of ListRow. */
export default function FactRow({ label, value, ...rowProps }) {
  return <ListRow overline={label} title={value} {...rowProps} />;
}
