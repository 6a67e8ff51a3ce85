import { isFinishedOrder, nextOrderStage } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import Avatar from "../../components/art/Avatar";
import Banner from "../../components/feedback/Banner";
import ListRow from "../../components/layout/ListRow";
import Screen from "../../components/pages/Screen";
import Section from "../../components/layout/Section";
import BookingCard from "../fulfilment/BookingCard";
import CancelOrder from "./CancelOrder";
import OrderItems from "./OrderItems";
import OrderTimeline from "./OrderTimeline";
import BillPayments from "../payments/manage/BillPayments";
import AdvanceOrder from "./AdvanceOrder";

/** An order as the operator sees it. */
export default function ManagedOrder({ resource }) {
  const { t } = useTranslation();
  return (
    <Screen
      resource={resource}
      footer={(order) => nextOrderStage(order.status) && <AdvanceOrder order={order} />}
    >
      {(order) => (
        <>
          <ListRow
            left={<Avatar name={order.displayName} />}
            title={order.displayName}
            subtitle={order.phone}
          />
          <OrderItems order={order} />
          <BillPayments bill={order} />
          {order.fulfilment && (
            <Section title={t("fulfilment.title")}>
              <BookingCard fulfilment={order.fulfilment} pickupPoint={order.pickupPoint} />
            </Section>
          )}
          {!order.fulfilment && !isFinishedOrder(order) && (
            <Banner tone="info" icon="calendar-outline" message={t("operator.notBooked")} />
          )}
          <OrderTimeline order={order} />
          {!isFinishedOrder(order) && <CancelOrder order={order} by="operator" />}
        </>
      )}
    </Screen>
  );
}
