import { useTranslation } from "react-i18next";
import OptionList from "./OptionList";
import PickerField from "./PickerField";

export default function SelectField({ label, value, options, onChange, placeholder, ...props }) {
  const { t } = useTranslation();
  const chosen = options.find((option) => option.value === value);
  return (
    <PickerField
      label={label}
      text={chosen?.label}
      icon={chosen?.icon}
      placeholder={placeholder ?? t("ui.choose")}
      {...props}
    >
      {(close) => (
        <OptionList
          label={label}
          options={options}
          value={value}
          onChoose={(next) => {
            close();
            onChange(next);
          }}
        />
      )}
    </PickerField>
  );
}
