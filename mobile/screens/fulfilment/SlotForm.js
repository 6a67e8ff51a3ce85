import {
  addDays,
  addisClock,
  addisDay,
  addisInstant,
  editSlotSchema,
  hasReached,
  readCount,
  slotSchema,
} from "@kircha/rules";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { addSlot, editSlot } from "../../api/fulfilment";
import DateField from "../../components/fields/DateField";
import FormChoice from "../../components/fields/FormChoice";
import FormScreen from "../../components/pages/FormScreen";
import Stepper from "../../components/fields/Stepper";
import TimeField from "../../components/fields/TimeField";
import { useForm } from "../../hooks/useForm";
import { useNow } from "../../hooks/useNow";
import { useFormat } from "../../utils/format";
import KindChoice from "./KindChoice";

const instantOf = (day, time) => addisInstant(day, ...time.split(":").map(Number));

const clockText = (hour, minute = 0) =>
  [hour, minute].map((part) => String(part).padStart(2, "0")).join(":");
const twoHoursAfter = (time) => clockText(Math.min(23, parseInt(time, 10) + 2));

const HOURS_TO_BUTCHER = 3;

/** Meat has no cooling, so the first daylight after it is cut. With no day set, tomorrow morning. */
function firstWindow(group, now) {
  const isCut = hasReached(group?.status, "butchered");
  const isPlanned = !isCut && Date.parse(group?.slaughterAt) > now;
  const from = isPlanned ? group.slaughterAt : now;
  const hour = Math.max(7, addisClock(from).hour + (isPlanned ? HOURS_TO_BUTCHER : 1));
  const sameDay = (isCut || isPlanned) && hour <= 18;
  const start = clockText(sameDay ? hour : 7);
  return { day: addDays(addisDay(from), sameDay ? 0 : 1), start, end: twoHoursAfter(start) };
}

function valuesOf({ kind, start, end, capacity }) {
  const [from, until] = [start, end]
    .map(addisClock)
    .map(({ hour, minute }) => clockText(hour, minute));
  return { kind, day: addisDay(start), start: from, end: until, capacity: String(capacity) };
}

const bodyOf = ({ kind, day, start, end, capacity }) => ({
  kind,
  start: instantOf(day, start),
  end: instantOf(day, end),
  capacity,
});

const adding = (group, now) => ({
  draft: `slot:${group?.id ?? "shop"}`,
  initial: { kind: "pickup", ...firstWindow(group, now), capacity: "10" },
  toInput: (values) => ({ groupId: group?.id, ...bodyOf(values) }),
  schema: slotSchema,
  creates: true,
  submit: addSlot,
});

function correcting(slot) {
  const initial = valuesOf(slot);
  const shown = bodyOf({ ...initial, capacity: slot.capacity });
  return {
    draft: `edit-slot:${slot.id}`,
    initial,
    toInput: (values) =>
      Object.fromEntries(
        Object.entries(bodyOf(values)).filter(([name, value]) => value !== shown[name]),
      ),
    schema: editSlotSchema,
    submit: (input) => editSlot(slot.id, input),
  };
}

/** Corrects `slot`; or adds one to `group`, or with neither to the shop. */
export default function SlotForm({ group, slot }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const now = useNow();
  const today = addisDay(now);
  const isBooked = slot?.booked > 0;
  const form = useForm({
    ...(slot ? correcting(slot) : adding(group, now)),
    read: { capacity: readCount },
    success: t(slot ? "fulfilment.slot.saved" : "fulfilment.slot.added"),
    onSuccess: () => navigation.goBack(),
  });
  const review = ({ start, end }) =>
    (start || end) && {
      title: t("fulfilment.slot.moveTitle"),
      message: t("fulfilment.slot.moveMessage", { count: slot.booked }),
      rows: [
        { label: t("fulfilment.slot.before"), value: format.window(slot.start, slot.end) },
        {
          label: t("fulfilment.slot.after"),
          value: format.window(start ?? slot.start, end ?? slot.end),
        },
      ],
    };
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
    <FormScreen
      form={form}
      submitLabel={t("fulfilment.slot.save")}
      review={isBooked ? review : undefined}
    >
      {!isBooked && <FormChoice form={form} name="kind" as={KindChoice} />}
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
