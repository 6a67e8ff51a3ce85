import { addisDay } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import Card from "../../components/layout/Card";
import FieldFrame from "../../components/fields/FieldFrame";
import ListRow from "../../components/layout/ListRow";
import Stack from "../../components/layout/Stack";
import Text from "../../components/display/Text";
import { useFormat } from "../../utils/format";
import { isFull, placesLeft } from "./booking";
import { hoursOf } from "./words";

/** A full slot can still be chosen, so that its refusal is seen and a freed place is not missed. */
export default function SlotPicker({ slots, heldSlotId, value, onChange, error }) {
  const { t } = useTranslation();
  const format = useFormat();
  const label = t("fulfilment.time");
  const days = [...new Set(slots.map((slot) => addisDay(slot.start)))];
  const chosen = slots.find((slot) => slot.id === value);

  function room(slot) {
    if (slot.id === heldSlotId) return t("fulfilment.yourSlot");
    if (isFull(slot, heldSlotId)) return t("fulfilment.noPlaces");
    return t("fulfilment.placesLeft", { count: placesLeft(slot) });
  }

  const row = (slot) => (
    <FieldFrame
      key={slot.id}
      error={slot === chosen && (error ?? (isFull(slot, heldSlotId) && t("errors.slot_full")))}
    >
      <ListRow
        title={hoursOf(slot, format)}
        subtitle={room(slot)}
        selected={slot === chosen}
        onPress={() => onChange(slot.id)}
      />
    </FieldFrame>
  );

  return (
    <FieldFrame label={label} error={!chosen && error}>
      <Card role="radiogroup" aria-label={label} gap="lg">
        {days.map((day) => (
          <Stack key={day} gap="sm">
            <Text variant="caption" weight="semibold" color="primary">
              {format.dayDate(day)}
            </Text>
            {slots.filter((slot) => addisDay(slot.start) === day).map(row)}
          </Stack>
        ))}
      </Card>
    </FieldFrame>
  );
}
