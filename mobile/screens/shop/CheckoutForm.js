import { useTranslation } from "react-i18next";

import FormChoice from "../../components/fields/FormChoice";
import FormScreen from "../../components/pages/FormScreen";
import Section from "../../components/layout/Section";
import Stepper from "../../components/fields/Stepper";
import SummaryRows from "../../components/display/SummaryRows";
import { errorText } from "../../utils/errorText";
import { useFormat } from "../../utils/format";
import { chosenSlot } from "../fulfilment/booking";
import BookingFields from "../fulfilment/BookingFields";
import MethodField from "../payments/pay/MethodField";
import ItemCard from "./ItemCard";
import { quantityText, readQuantity, STEPPERS, totalFor } from "./quantity";
import { BOOKING, booksNow, QUANTITY, useCheckout } from "./useCheckout";

export default function CheckoutForm({ resource }) {
  const { t } = useTranslation();
  const format = useFormat();
  const item = resource.data;
  const { unit, shop } = item;
  const form = useCheckout(item);
  const { value: qty, error: problem } = readQuantity(unit, form.values[QUANTITY]);
  // An empty field is on its way to a new number, and is refused only on sending.
  const typedProblem = problem && problem !== "required" && errorText(t, { code: problem });
  const total = {
    label: t("shop.total"),
    value: problem ? "—" : format.birr(totalFor(item, qty)),
    strong: true,
  };

  function review({ fulfilment }) {
    const slot = fulfilment && chosenSlot(form.values, shop.slots, BOOKING);
    return {
      title: t("shop.checkout.review"),
      confirmLabel: t("shop.checkout.place"),
      rows: [
        { label: item.name, value: quantityText({ unit, qty }, t, format) },
        {
          label: t(fulfilment ? `fulfilment.kind.${fulfilment.kind}` : "fulfilment.title"),
          value: slot ? format.window(slot.start, slot.end) : t("shop.checkout.later"),
        },
        fulfilment?.address && { label: t("fulfilment.address"), value: fulfilment.address },
        { label: t("shop.checkout.payBy"), value: t(`payments.method.${form.values.method}`) },
        total,
      ],
    };
  }

  return (
    <FormScreen
      form={form}
      resource={resource}
      review={review}
      submitLabel={t("shop.checkout.next")}
      footer={<SummaryRows rows={[total]} />}
    >
      <ItemCard item={item} artSize={72} />
      <FormChoice
        form={form}
        name={QUANTITY}
        as={Stepper}
        {...STEPPERS[unit]}
        label={t(`shop.checkout.quantity.${unit}`)}
        hint={unit === "kg" ? t("shop.checkout.steps") : undefined}
        error={form.errorFor(QUANTITY) ?? (typedProblem || undefined)}
      />
      <Section title={t("fulfilment.title")}>
        <BookingFields
          form={form}
          prefix={BOOKING}
          slots={shop.slots}
          books={booksNow(item, form.values)}
          pickupPoint={shop.pickupPoint}
          whenNone={t("shop.checkout.bookLater")}
        />
      </Section>
      <Section title={t("shop.checkout.payment")} subtitle={t("shop.checkout.paymentHint")}>
        <FormChoice
          form={form}
          name="method"
          as={MethodField}
          methods={shop.acceptedMethods}
          label={t("shop.checkout.payBy")}
        />
      </Section>
    </FormScreen>
  );
}
