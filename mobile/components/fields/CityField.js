import { canonicalCity } from "@kircha/rules";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../utils/format";
import CityList from "./CityList";
import PickerField from "./PickerField";

export default function CityField({ label, value, onChange, anyLabel, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <PickerField
      label={label}
      text={value ? format.city(value) : anyLabel}
      placeholder={t("ui.city.choose")}
      icon="location-outline"
      {...props}
    >
      {(close) => (
        <CityList
          label={label}
          value={canonicalCity(value ?? "")}
          anyLabel={anyLabel}
          onChoose={(city) => {
            close();
            onChange(city);
          }}
        />
      )}
    </PickerField>
  );
}
