import { hasReached, isNamed } from "@kircha/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { fulfilmentUrl } from "../../api/fulfilment";
import Banner from "../../components/feedback/Banner";
import EmptyState from "../../components/feedback/EmptyState";
import Section from "../../components/layout/Section";
import Screen from "../../components/pages/Screen";
import { usePermissions } from "../../hooks/usePermissions";
import { useResource } from "../../hooks/useResource";
import { useFormat } from "../../utils/format";
import BalanceBanner from "./BalanceBanner";
import { lacksAddress, shareOf } from "./booking";
import BookingCard from "./BookingCard";
import CodeCard from "./CodeCard";
import ShareBookingForm from "./ShareBookingForm";
import { heapText } from "./words";

/** A share's code and booking, for its holder: a user, or those who run the group for a name. */
export default function FulfilmentScreen({ route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const resource = useResource(fulfilmentUrl(route.params.membershipId));
  const { can } = usePermissions(resource.data?.group);
  const [changing, setChanging] = useState(false);
  if (!resource.data) return <Screen resource={resource} />;

  const { group, membership, fulfilment, confirmationCode } = resource.data;
  const only = (title, message, above) => (
    <Screen resource={resource}>
      {above}
      <EmptyState animal={group.animal} title={title} message={message} />
    </Screen>
  );
  if (group.status === "cancelled") return only(t("fulfilment.closed.cancelled"));
  if (!membership) return only(t("fulfilment.closed.left"));

  const holder = {
    context: isNamed(membership) ? "named" : undefined,
    name: membership.displayName,
  };
  const heap = heapText(membership, t, format);
  const balance = <BalanceBanner membership={membership} />;
  if (fulfilment?.status === "handed_over") {
    const { collectedBy, settledAt } = fulfilment;
    const collector = collectedBy && t("fulfilment.collectedBy", { name: collectedBy });
    const facts = [heap, format.dateTime(settledAt), collector].filter(Boolean);
    return only(t("fulfilment.received", holder), facts.join("\n"), balance);
  }

  const code = confirmationCode && (
    <CodeCard code={confirmationCode} caption={heap || group.title} />
  );
  if (!can("book", shareOf(membership, fulfilment)))
    return only(t("fulfilment.closed.early"), undefined, code);

  const missed = fulfilment?.status === "missed" && (
    <Banner title={t("fulfilment.missed", holder)} message={t("fulfilment.missedNext", holder)} />
  );
  const isBooked = Boolean(fulfilment?.slotId) && !lacksAddress(fulfilment);
  if (!isBooked || changing) {
    return (
      <ShareBookingForm
        resource={resource}
        holder={holder}
        above={!isBooked && missed}
        canKeep={isBooked}
        onDone={() => setChanging(false)}
      >
        {!isBooked && code}
        {!isBooked && balance}
      </ShareBookingForm>
    );
  }

  return (
    <Screen resource={resource}>
      {code}
      {missed}
      {code && !hasReached(group.status, "ready") && (
        <Banner tone="info" message={t("fulfilment.notReady")} />
      )}
      {balance}
      <Section title={t("fulfilment.yourBooking", holder)} subtitle={group.title}>
        <BookingCard
          fulfilment={fulfilment}
          pickupPoint={group.pickupPoint}
          onChange={() => setChanging(true)}
        />
      </Section>
    </Screen>
  );
}
