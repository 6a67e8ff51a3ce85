import { addDays, addisDay } from "@kircha/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../theme";
import { inCalendar, useFormat, weekdayOf } from "../../utils/format";
import IconButton from "../buttons/IconButton";
import Row from "../layout/Row";
import Stack from "../layout/Stack";
import Text from "../display/Text";

// Always six weeks, so that the arrows stay under the thumb from month to month.
const WEEKS = [0, 1, 2, 3, 4, 5];

function daysOfMonth(calendar, anyDay) {
  const { month, day } = inCalendar(calendar, anyDay);
  return Array.from({ length: 31 }, (_, index) => addDays(anyDay, index + 1 - day)).filter(
    (candidate) => inCalendar(calendar, candidate).month === month,
  );
}

/** A month of the language's own calendar, with the other calendar's day in small figures. */
export default function MonthCalendar({ value, min, max, onChoose }) {
  const { t } = useTranslation();
  const { words, date } = useFormat();
  const [own, other] = words.calendars;
  const [today] = useState(() => addisDay(Date.now()));
  const isAllowed = (day) => !(min && day < min) && !(max && day > max);
  const [shownDay, setShownDay] = useState(
    [value, today, min, max].find((day) => day && isAllowed(day)),
  );

  const days = daysOfMonth(own, shownDay ?? today);
  const [first, last] = [days[0], days[days.length - 1]];
  const [before, after] = [addDays(first, -1), addDays(last, 1)];

  function monthName(calendar, day) {
    const { year, month } = inCalendar(calendar, day);
    return `${words.months[calendar][month - 1]} ${year}`;
  }

  function cell(day, weekday) {
    if (!day) return <View key={weekday} style={styles.cell} />;
    const chosen = day === value;
    const ink = (color) => (chosen ? "onDark" : color);
    return (
      <View
        key={weekday}
        style={[styles.cell, day === today && styles.today, chosen && styles.chosen]}
      >
        <Stack
          aria-hidden
          aria-disabled={!isAllowed(day)}
          gap={0}
          align="center"
          style={!isAllowed(day) && styles.barred}
        >
          <Text variant="strong" color={ink("text")} maxFontSizeMultiplier={1.3}>
            {inCalendar(own, day).day}
          </Text>
          <Text variant="caption" color={ink("primary")} maxFontSizeMultiplier={1.3}>
            {inCalendar(other, day).day}
          </Text>
        </Stack>
        {/* A screen reader hears the whole date in place of two bare numbers. */}
        <Pressable
          role="button"
          aria-label={date(day)}
          accessibilityState={{ selected: chosen }}
          disabled={!isAllowed(day)}
          onPress={() => onChoose(day)}
          style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          testID={`day-${day}`}
        />
      </View>
    );
  }

  return (
    <Stack gap="sm">
      <Row>
        <IconButton
          variant="filled"
          icon="chevron-back"
          label={t("ui.date.previous")}
          disabled={Boolean(min) && before < min}
          onPress={() => setShownDay(before)}
        />
        <Stack gap={0} flex aria-live="polite">
          <Text variant="strong" align="center">
            {monthName(own, first)}
          </Text>
          <Text variant="caption" color="primary" align="center">
            {[...new Set(days.map((day) => monthName(other, day)))].join(" – ")}
          </Text>
        </Stack>
        <IconButton
          variant="filled"
          icon="chevron-forward"
          label={t("ui.date.next")}
          disabled={Boolean(max) && after > max}
          onPress={() => setShownDay(after)}
        />
      </Row>
      <View style={styles.grid}>
        <Row gap={0} aria-hidden>
          {words.weekdays.map((name) => (
            <Text
              key={name}
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={1}
              style={styles.weekday}
            >
              {name}
            </Text>
          ))}
        </Row>
        {WEEKS.map((week) => (
          <Row key={week} gap={0}>
            {words.weekdays.map((_, weekday) =>
              cell(days[7 * week + weekday - weekdayOf(first)], weekday),
            )}
          </Row>
        ))}
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {t(`ui.date.${other}Hint`)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Wider than the sheet's text, so that seven 44 pt cells fit a 320 pt phone.
  grid: { marginHorizontal: -14 },
  weekday: { flex: 1, paddingVertical: space.sm },
  cell: {
    flex: 1,
    minHeight: 50,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
  },
  today: { backgroundColor: colors.primarySoft },
  chosen: { backgroundColor: colors.primary },
  target: { position: "absolute", inset: 0, borderRadius: radius.control },
  pressed: { backgroundColor: colors.track },
  barred: { opacity: 0.3 },
});
