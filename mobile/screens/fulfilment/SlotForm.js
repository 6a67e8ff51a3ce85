import { addDays, addisDay, addisInstant, readCount, slotSchema } from "@kircha/rules";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { addSlot } from "../../api/fulfilment";
import DateField from "../../components/DateField";
import FormChoice from "../../components/FormChoice";
import FormScreen from "../../components/FormScreen";
import Stepper from "../../components/Stepper";
import TimeField from "../../components/TimeField";
import { useForm } from "../../hooks/useForm";
import { useNow } from "../groups/useNow";
import KindChoice from "./KindChoice";

const instantOf = (day, time) => addisInstant(day, ...time.split(":").map(Number));

/** Adds a window to a group, or with no `groupId` to the shop. */
export default function SlotForm({ groupId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = addisDay(useNow());
  const form = useForm({
    draft: `slot:${groupId ?? "shop"}`,
    initial: {
      kind: "pickup",
      day: addDays(today, 1),
      start: "07:00",
      end: "09:00",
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

  return (
    <FormScreen form={form} submitLabel={t("fulfilment.slot.save")}>
      <FormChoice form={form} name="kind" as={KindChoice} />
      <FormChoice {...timed("day")} as={DateField} min={today} />
      <FormChoice {...timed("start")} as={TimeField} />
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
