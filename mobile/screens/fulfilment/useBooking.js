import { fulfilmentSchema } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import { bookFulfilment } from "../../api/fulfilment";
import { useForm } from "../../hooks/useForm";
import { bookingDraftKey, bookingInput, bookingValues, chosenSlot, hasRoom } from "./booking";

/**
 * The form that books, or changes the `fulfilment` of, `{ membershipId }` or `{ orderId }`. It needs
 * no id of its own: each has one booking, which a retry only saves again.
 */
export function useBooking({ owner, fulfilment, kind, phone, slots, onDone }) {
  const { t } = useTranslation();
  const form = useForm({
    draft: bookingDraftKey(owner),
    initial: bookingValues({ kind, ...fulfilment, phone: fulfilment?.phone ?? phone }),
    toInput: (values) => ({ ...owner, ...bookingInput(values, slots) }),
    schema: fulfilmentSchema,
    check: (values) => ({ slotId: !chosenSlot(values, slots) && t("fulfilment.chooseTime") }),
    submit: bookFulfilment,
    success: t("fulfilment.booked"),
    onSuccess: onDone,
  });
  const heldSlotId = fulfilment?.slotId;
  // A full slot can be tried, in case a place has just been freed.
  const books =
    Boolean(chosenSlot(form.values, slots)) || hasRoom(form.values, slots, { heldSlotId });
  return {
    form,
    screen: {
      form,
      submitLabel: t(`fulfilment.book.${form.values.kind}`),
      disabled: !books,
    },
    fields: { form, slots, heldSlotId, books },
  };
}
