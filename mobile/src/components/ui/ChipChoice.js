import Chip from "./Chip";
import ChipRow from "./ChipRow";

/** One of `options` (`{ value, label }`), as chips. */
export default function ChipChoice({
  label,
  options,
  value,
  onChange,
  scrolls = false,
}) {
  return (
    <ChipRow role="radiogroup" aria-label={label} scrolls={scrolls}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
