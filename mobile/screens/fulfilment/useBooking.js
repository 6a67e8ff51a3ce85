import { fulfilmentSchema } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import { bookFulfilment } from "../../api/fulfilment";
import { useForm } from "../../hooks/useForm";
import { useUser } from "../../hooks/useUser";
import { bookingDraftKey, bookingInput, bookingValues, canBook, chosenSlot } from "./booking";

/**
 * The form that books, or changes the `fulfilment` of, `{ membershipId }` or `{ orderId }`. It needs
 * no id of its own: each has one booking, which a retry only saves again.
 */
export function useBooking({ owner, fulfilment, kind, slots, onDone }) {
  const { t } = useTranslation();
  const user = useUser();
  const form = useForm({
    draft: bookingDraftKey(owner),
    initial: bookingValues({ kind, ...fulfilment, phone: fulfilment?.phone ?? user.phone }),
    toInput: (values) => ({ ...owner, ...bookingInput(values, slots) }),
    schema: fulfilmentSchema,
    check: (values) => ({ slotId: !chosenSlot(values, slots) && t("fulfilment.chooseTime") }),
    submit: bookFulfilment,
    success: t("fulfilment.booked"),
    onSuccess: onDone,
  });
  return {
    form,
    screen: {
      form,
      submitLabel: t(`fulfilment.book.${form.values.kind}`),
      disabled: !canBook(form.values, slots),
    },
    fields: { form, slots, heldSlotId: fulfilment?.slotId },
  };
}
