import { useTranslation } from "react-i18next";

import { orderUrl } from "../../api/orders";
import FormScreen from "../../components/pages/FormScreen";
import { useResource } from "../../hooks/useResource";
import { useUser } from "../../hooks/useUser";
import BookingFields from "../fulfilment/BookingFields";
import { useBooking } from "../fulfilment/useBooking";

export default function OrderBookingScreen({ route, navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const { orderId } = route.params;
  const resource = useResource(orderUrl(orderId));
  const { fulfilment, slots = [], pickupPoint } = resource.data ?? {};
  const { screen, fields } = useBooking({
    owner: { orderId },
    fulfilment,
    phone: user.phone,
    slots,
    onDone: () => navigation.popTo("OrderDetail", { orderId }),
  });
  return (
    <FormScreen {...screen} resource={resource}>
      <BookingFields {...fields} pickupPoint={pickupPoint} whenNone={t("shop.order.noSlots")} />
    </FormScreen>
  );
}
