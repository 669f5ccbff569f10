import Icon from "./Icon";
import ListRow from "./ListRow";

/** A ListRow that is a checkbox. */
export default function CheckboxRow({ isChecked, onChange, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      leading={
        <Icon
          name={isChecked ? "checkbox" : "square-outline"}
          size={26}
          color={isChecked ? "royalNavy" : "textMuted"}
        />
      }
      onPress={() => onChange(!isChecked)}
    />
  );
}
