import { orderSchema } from "@kircha/rules";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { placeOrder } from "../../api/orders";
import { presetDraft } from "../../hooks/useDraft";
import { useForm } from "../../hooks/useForm";
import { useUser } from "../../hooks/useUser";
import {
  bookingDraftKey,
  bookingInput,
  bookingValues,
  chosenSlot,
  hasRoom,
  isFull,
} from "../fulfilment/booking";
import { payDraftKey } from "../payments/pay/transfer";
import { readQuantity, totalFor } from "./quantity";

// Fields are named by their paths in the request, so that the server's errors land beside them.
export const QUANTITY = "items.0.qty";
export const BOOKING = "fulfilment.";

/** While no slot has room, the order goes without a booking, whichever slot was tapped. */
export const booksNow = (item, values) => hasRoom(values, item.shop.slots, { prefix: BOOKING });

/** The form that orders one item. */
export function useCheckout(item) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { slots, acceptedMethods } = item.shop;
  const books = (values) => booksNow(item, values);

  function slotProblem(values) {
    const slot = chosenSlot(values, slots, BOOKING);
    return slot ? isFull(slot) && { code: "slot_full" } : t("fulfilment.chooseTime");
  }

  const form = useForm({
    draft: `order:${item.id}`,
    initial: {
      [QUANTITY]: "1",
      ...bookingValues({ phone: user.phone }, BOOKING),
      method: acceptedMethods[0],
    },
    read: { [QUANTITY]: (text) => readQuantity(item.unit, text) },
    toInput: (values) => ({
      items: [{ itemId: item.id, qty: values[QUANTITY] }],
      fulfilment: books(values) ? bookingInput(values, slots, BOOKING) : undefined,
      expectedTotalCents: totalFor(item, values[QUANTITY]),
    }),
    schema: orderSchema,
    check: (values) => ({
      [`${BOOKING}slotId`]: books(values) && slotProblem(values),
      method: !acceptedMethods.includes(values.method) && { code: "method_not_accepted" },
    }),
    creates: true,
    submit: placeOrder,
    openSaved: (orderId) => navigation.replace("OrderDetail", { orderId }),
    success: t("shop.checkout.placed"),
    onSuccess(order) {
      const orderId = order.id;
      const { method, [`${BOOKING}kind`]: kind } = form.values;
      // Choices that an order does not hold start the drafts of the forms that come next.
      presetDraft(payDraftKey(order), { method });
      if (!order.fulfilment) presetDraft(bookingDraftKey({ orderId }), { kind });
      navigation.replace("OrderDetail", { orderId });
      // Cash is reported once it has changed hands.
      if (method !== "cash") navigation.navigate("Pay", { orderId });
    },
  });
  return form;
}
