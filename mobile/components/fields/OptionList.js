import ListRow from "../layout/ListRow";
import Stack from "../layout/Stack";

export default function OptionList({ label, options, value, onChoose }) {
  return (
    <Stack role="radiogroup" aria-label={label} gap="sm">
      {options.map((option) => (
        <ListRow
          key={option.value}
          title={option.label}
          subtitle={option.subtitle}
          icon={option.icon}
          initials={option.initials}
          left={option.left}
          disabled={option.disabled}
          selected={option.value === value}
          onPress={() => onChoose(option.value)}
        />
      ))}
    </Stack>
  );
}
