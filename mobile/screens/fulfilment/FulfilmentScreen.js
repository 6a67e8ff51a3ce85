import { useState } from "react";
import { useTranslation } from "react-i18next";

import { fulfilmentUrl } from "../../api/fulfilment";
import Banner from "../../components/feedback/Banner";
import EmptyState from "../../components/feedback/EmptyState";
import Screen from "../../components/pages/Screen";
import Section from "../../components/layout/Section";
import { useResource } from "../../hooks/useResource";
import { useFormat } from "../../utils/format";
import BalanceBanner from "./BalanceBanner";
import BookingCard from "./BookingCard";
import CodeCard from "./CodeCard";
import { heapText } from "./heapWords";
import ShareBookingForm from "./ShareBookingForm";

function closedBecause({ group, membership, confirmationCode }) {
  if (group.status === "cancelled") return "cancelled";
  if (!membership) return "left";
  return confirmationCode ? null : "early";
}

export default function FulfilmentScreen({ route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const resource = useResource(fulfilmentUrl(route.params.membershipId));
  const [changing, setChanging] = useState(false);
  if (!resource.data) return <Screen resource={resource} />;

  const { group, membership, fulfilment, confirmationCode } = resource.data;
  const closed = closedBecause(resource.data);
  if (closed) {
    return (
      <Screen resource={resource}>
        <EmptyState animal={group.animal} title={t(`fulfilment.closed.${closed}`)} />
      </Screen>
    );
  }

  const heap = heapText(membership, t, format);
  const balance = <BalanceBanner membership={membership} />;
  if (fulfilment?.status === "handed_over") {
    return (
      <Screen resource={resource}>
        {balance}
        <EmptyState
          animal={group.animal}
          title={t("fulfilment.received")}
          message={`${heap}\n${format.dateTime(fulfilment.settledAt)}`}
        />
      </Screen>
    );
  }

  const code = <CodeCard code={confirmationCode} caption={heap} />;
  if (!fulfilment || changing) {
    return (
      <ShareBookingForm resource={resource} onDone={() => setChanging(false)}>
        {!fulfilment && (
          <>
            {code}
            {balance}
          </>
        )}
      </ShareBookingForm>
    );
  }

  return (
    <Screen resource={resource}>
      {code}
      {fulfilment.status === "missed" && (
        <Banner title={t("fulfilment.missed")} message={t("fulfilment.missedNext")} />
      )}
      {group.status === "butchered" && <Banner tone="info" message={t("fulfilment.notReady")} />}
      {balance}
      <Section title={t("fulfilment.yourBooking")} subtitle={group.title}>
        <BookingCard
          fulfilment={fulfilment}
          pickupPoint={group.pickupPoint}
          onChange={() => setChanging(true)}
        />
      </Section>
    </Screen>
  );
}
