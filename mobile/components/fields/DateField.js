import { useTranslation } from "react-i18next";
import { useFormat } from "../../utils/format";
import MonthCalendar from "./MonthCalendar";
import PickerField from "./PickerField";

export default function DateField({ value, onChange, min, max, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <PickerField
      text={value && format.date(value)}
      placeholder={t("ui.date.choose")}
      icon="calendar-outline"
      {...props}
    >
      {(close) => (
        <MonthCalendar
          value={value}
          min={min}
          max={max}
          onChoose={(day) => {
            close();
            onChange(day);
          }}
        />
      )}
    </PickerField>
  );
}
