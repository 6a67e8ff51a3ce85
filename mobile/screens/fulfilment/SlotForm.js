import {
  addDays,
  addisClock,
  addisDay,
  addisInstant,
  hasReached,
  readCount,
  slotSchema,
} from "@kircha/rules";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { addSlot } from "../../api/fulfilment";
import DateField from "../../components/fields/DateField";
import FormChoice from "../../components/fields/FormChoice";
import FormScreen from "../../components/pages/FormScreen";
import Stepper from "../../components/fields/Stepper";
import TimeField from "../../components/fields/TimeField";
import { useForm } from "../../hooks/useForm";
import { useNow } from "../../hooks/useNow";
import KindChoice from "./KindChoice";

const instantOf = (day, time) => addisInstant(day, ...time.split(":").map(Number));

const onTheHour = (hour) => `${String(hour).padStart(2, "0")}:00`;
const twoHoursAfter = (time) => onTheHour(Math.min(23, parseInt(time, 10) + 2));

/** Tomorrow morning; but meat has no cooling, so once it is cut, later today if that is daylight. */
function firstWindow(group, now) {
  const nextHour = Math.max(7, addisClock(now).hour + 1);
  const isToday = hasReached(group?.status, "butchered") && nextHour <= 18;
  const start = onTheHour(isToday ? nextHour : 7);
  return { day: addDays(addisDay(now), isToday ? 0 : 1), start, end: twoHoursAfter(start) };
}

/** Adds a window to a group, or with no `group` to the shop. */
export default function SlotForm({ group }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const today = addisDay(now);
  const groupId = group?.id;
  const form = useForm({
    draft: `slot:${groupId ?? "shop"}`,
    initial: {
      kind: "pickup",
      ...firstWindow(group, now),
      capacity: "10",
    },
    read: { capacity: readCount },
    toInput: ({ kind, day, start, end, capacity }) => ({
      groupId,
      kind,
      start: instantOf(day, start),
      end: instantOf(day, end),
      capacity,
    }),
    schema: slotSchema,
    creates: true,
    submit: addSlot,
    success: t("fulfilment.slot.added"),
    onSuccess: () => navigation.goBack(),
  });
  // The end is judged against the day and the start, so changing either clears its error.
  const timed = (name) => ({
    form,
    name,
    label: t(`fulfilment.slot.${name}`),
    onChange: (value) => form.update({ end: form.values.end, [name]: value }),
  });
  const moveStart = (start) =>
    form.update({ start, end: form.values.end > start ? form.values.end : twoHoursAfter(start) });

  return (
    <FormScreen form={form} submitLabel={t("fulfilment.slot.save")}>
      <FormChoice form={form} name="kind" as={KindChoice} />
      <FormChoice {...timed("day")} as={DateField} min={today} />
      <FormChoice {...timed("start")} as={TimeField} onChange={moveStart} />
      <FormChoice {...timed("end")} as={TimeField} />
      <FormChoice
        form={form}
        name="capacity"
        as={Stepper}
        label={t("fulfilment.slot.capacity")}
        hint={t("fulfilment.slot.capacityHint")}
      />
    </FormScreen>
  );
}
