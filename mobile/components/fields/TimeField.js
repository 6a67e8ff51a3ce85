import { useTranslation } from "react-i18next";
import { HOURS_IN_DAY_PART, useFormat } from "../../utils/format";
import Chips from "../buttons/Chips";
import PickerField from "./PickerField";

// The day starts at dawn, and the night comes last.
const DAY_PARTS = [1, 2, 3, 0];

const twoDigits = (number) => String(number).padStart(2, "0");

export default function TimeField({ value, onChange, stepMinutes = 30, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();

  function timesIn(part) {
    return Array.from({ length: (HOURS_IN_DAY_PART * 60) / stepMinutes }, (_, index) => {
      const minutes = part * HOURS_IN_DAY_PART * 60 + index * stepMinutes;
      const [hour, minute] = [Math.floor(minutes / 60), minutes % 60];
      const time = `${twoDigits(hour)}:${twoDigits(minute)}`;
      return {
        value: time,
        label: format.clockFace(hour, minute),
        accessibilityLabel: format.clock(hour, minute),
        testID: `time-${time}`,
      };
    });
  }

  return (
    <PickerField
      text={value && format.clock(...value.split(":").map(Number))}
      placeholder={t("ui.time.choose")}
      icon="time-outline"
      {...props}
    >
      {(close) =>
        DAY_PARTS.map((part) => (
          <Chips
            key={part}
            label={format.words.dayPartTitles[part]}
            columns={4}
            options={timesIn(part)}
            value={value}
            onChange={(time) => {
              close();
              onChange(time);
            }}
          />
        ))
      }
    </PickerField>
  );
}
