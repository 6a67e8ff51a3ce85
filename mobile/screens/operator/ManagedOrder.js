import { nextOrderStage } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import Avatar from "../../components/Avatar";
import Banner from "../../components/Banner";
import ListRow from "../../components/ListRow";
import Screen from "../../components/Screen";
import Section from "../../components/Section";
import BookingCard from "../fulfilment/BookingCard";
import CancelOrder from "../shop/CancelOrder";
import OrderItems from "../shop/OrderItems";
import { isFinished } from "../shop/orderState";
import OrderTimeline from "../shop/OrderTimeline";
import AccountPayments from "../treasury/AccountPayments";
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
          <AccountPayments account={order} />
          {order.fulfilment && (
            <Section title={t("fulfilment.title")}>
              <BookingCard fulfilment={order.fulfilment} pickupPoint={order.pickupPoint} />
            </Section>
          )}
          {!order.fulfilment && !isFinished(order) && (
            <Banner tone="info" icon="calendar-outline" message={t("operator.notBooked")} />
          )}
          <OrderTimeline order={order} />
          {!isFinished(order) && <CancelOrder order={order} by="operator" />}
        </>
      )}
    </Screen>
  );
}
