import { useTranslation } from "react-i18next";

import Banner from "../../components/feedback/Banner";
import FormChoice from "../../components/fields/FormChoice";
import FormField from "../../components/fields/FormField";
import Stack from "../../components/layout/Stack";
import { hasRoom, slotsOfKind } from "./booking";
import KindChoice from "./KindChoice";
import SlotPicker from "./SlotPicker";

/**
 * Pickup or delivery, a slot and where to deliver, for a share or an order. `whenNone` says what to
 * do while no slot has room, `books` tells that the form will send a booking, and `children` stand
 * under the choice of kind.
 */
export default function BookingFields({
  form,
  prefix = "",
  slots,
  heldSlotId,
  books,
  pickupPoint,
  whenNone,
  children,
}) {
  const { t } = useTranslation();
  const kind = form.values[`${prefix}kind`];
  const offered = slotsOfKind(slots, kind);

  return (
    <Stack gap="lg">
      <FormChoice
        form={form}
        name={`${prefix}kind`}
        as={KindChoice}
        hint={kind === "pickup" && pickupPoint && t("fulfilment.pickupAt", { place: pickupPoint })}
        onChange={(chosen) => form.update({ [`${prefix}kind`]: chosen, [`${prefix}slotId`]: "" })}
      />
      {children}
      {!hasRoom(form.values, slots, { prefix, heldSlotId }) && (
        <Banner tone="info" title={t(`fulfilment.none.${kind}`)} message={whenNone} />
      )}
      {offered.length > 0 && (
        <FormChoice
          form={form}
          name={`${prefix}slotId`}
          as={SlotPicker}
          slots={offered}
          heldSlotId={heldSlotId}
        />
      )}
      {books && kind === "delivery" && (
        <>
          <FormField
            form={form}
            name={`${prefix}address`}
            label={t("fulfilment.address")}
            hint={t("fulfilment.addressHint")}
            multiline
            rows={2}
            autoComplete="street-address"
          />
          <FormField
            form={form}
            name={`${prefix}phone`}
            label={t("fulfilment.phone")}
            hint={t("fulfilment.phoneHint")}
            keypad="phone"
            autoComplete="tel"
          />
        </>
      )}
    </Stack>
  );
}
