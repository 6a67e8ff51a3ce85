import { amountToPay, isFinishedOrder } from "@kircha/rules";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Banner from "../../components/feedback/Banner";
import Button from "../../components/buttons/Button";
import Screen from "../../components/pages/Screen";
import Section from "../../components/layout/Section";
import { useOnline } from "../../hooks/useOnline";
import { useFormat } from "../../utils/format";
import BookingCard from "../fulfilment/BookingCard";
import BalanceCard from "../payments/track/BalanceCard";
import PaymentRecords from "../payments/track/PaymentRecords";
import { leadsToPay } from "../payments/paymentState";
import StandingBanners from "../payments/track/StandingBanners";
import CancelOrder from "./CancelOrder";
import OrderItems from "./OrderItems";
import OrderTimeline from "./OrderTimeline";

/** An order as its buyer sees it. */
export default function OwnOrder({ resource }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const navigation = useNavigation();
  const order = resource.data;
  const { id: orderId, fulfilment, slotHeldUntil } = order;
  const toPay = amountToPay(order);
  const pay = { disabled: !online, onPress: () => navigation.navigate("Pay", { orderId }) };
  const book = isFinishedOrder(order)
    ? null
    : () => navigation.navigate("OrderBooking", { orderId });
  const records = <PaymentRecords bill={order} />;

  return (
    <Screen
      resource={resource}
      footer={
        leadsToPay(order) && (
          <Button {...pay} label={t("shop.order.pay", { amount: format.birr(toPay) })} />
        )
      }
    >
      <OrderItems order={order} />
      <StandingBanners bill={order} />
      {order.toFixCount > 0 && records}
      {fulfilment && (
        <Section title={t("fulfilment.yourBooking")}>
          <BookingCard fulfilment={fulfilment} pickupPoint={order.pickupPoint} onChange={book} />
          {slotHeldUntil && (
            <Banner message={t("shop.order.heldUntil", { when: format.dateTime(slotHeldUntil) })} />
          )}
        </Section>
      )}
      {!fulfilment && book && (
        <Banner
          icon="calendar-outline"
          title={t("shop.order.book")}
          message={t("shop.order.bookHint")}
          onPress={book}
        />
      )}
      <BalanceCard bill={order} />
      {order.toFixCount === 0 && records}
      <OrderTimeline order={order} />
      {!leadsToPay(order) && (toPay > 0 || order.status !== "delivered") && (
        <Button {...pay} variant="quiet" label={t("shop.order.report")} />
      )}
      {order.status === "placed" && <CancelOrder order={order} by="buyer" />}
    </Screen>
  );
}
