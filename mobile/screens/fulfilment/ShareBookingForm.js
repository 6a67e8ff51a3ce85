import { deliveryFeeFor } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import Banner from "../../components/feedback/Banner";
import Button from "../../components/buttons/Button";
import FormScreen from "../../components/pages/FormScreen";
import Section from "../../components/layout/Section";
import { useFormat } from "../../utils/format";
import { chosenSlot, lacksAddress } from "./booking";
import BookingFields from "./BookingFields";
import { useBooking } from "./useBooking";

/** Books a share. `holder` fits the words to a named member. `children` are drawn below the form. */
export default function ShareBookingForm({ resource, holder, above, canKeep, onDone, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { group, membership, fulfilment, slots } = resource.data;
  const { form, screen, fields } = useBooking({
    owner: { membershipId: membership.id },
    kind: membership.collection,
    phone: membership.phone,
    fulfilment,
    slots,
    onDone,
  });

  const { kind } = form.values;
  const feeChange = deliveryFeeFor(group, kind) - deliveryFeeFor(group, membership.collection);
  const feeText = t(feeChange > 0 ? "fulfilment.feeAdded" : "fulfilment.feeDropped", {
    amount: format.birr(Math.abs(feeChange)),
  });

  function review() {
    const { start, end } = chosenSlot(form.values, slots);
    const balance = membership.owedCents + feeChange - membership.paidCents;
    return {
      title: screen.submitLabel,
      message: format.window(start, end),
      rows: [
        { label: t("fulfilment.fee"), value: format.signedBirr(feeChange) },
        {
          label: t(balance < 0 ? "fulfilment.thenDue" : "fulfilment.thenOwed"),
          value: format.birr(Math.abs(balance)),
          strong: true,
        },
      ],
    };
  }

  function keep() {
    form.reset();
    onDone();
  }

  return (
    <FormScreen {...screen} resource={resource} review={feeChange === 0 ? undefined : review}>
      {above}
      {lacksAddress(fulfilment) && <Banner message={t("fulfilment.giveAddress")} />}
      <Section title={t("fulfilment.question", holder)} subtitle={group.title}>
        <BookingFields
          {...fields}
          pickupPoint={group.pickupPoint}
          whenNone={t("fulfilment.askOrganizer", holder)}
        >
          {feeChange !== 0 && <Banner tone="info" icon="cash-outline" message={feeText} />}
        </BookingFields>
      </Section>
      {canKeep && <Button variant="quiet" label={t("fulfilment.keep")} onPress={keep} />}
      {children}
    </FormScreen>
  );
}
