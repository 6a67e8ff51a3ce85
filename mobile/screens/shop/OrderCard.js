import { useTranslation } from "react-i18next";

import Card from "../../components/layout/Card";
import Row from "../../components/layout/Row";
import Stack from "../../components/layout/Stack";
import Text from "../../components/display/Text";
import { useFormat } from "../../utils/format";
import ItemArt from "./ItemArt";
import { openMoney, orderNumber } from "./orderState";
import OrderStatusPill from "./OrderStatusPill";
import { quantityText } from "./quantity";

export default function OrderCard({ order, showBuyer, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const money = openMoney(order);
  const lines = order.items.map((line) => `${line.name} · ${quantityText(line, t, format)}`);
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <ItemArt item={order.items[0]} size={56} />
        <Stack gap={2} flex>
          <Text variant="strong" numberOfLines={3}>
            {lines.join("\n")}
          </Text>
          {showBuyer && <Text variant="small">{order.displayName}</Text>}
          <Text variant="caption" color="textSecondary">
            {`#${orderNumber(order)} · ${format.shortDate(order.createdAt)}`}
          </Text>
        </Stack>
      </Row>
      {order.booking && (
        <Text
          variant="small"
          color="textSecondary"
        >{`${t(`fulfilment.kind.${order.booking.kind}`)} · ${format.window(order.booking.start, order.booking.end)}`}</Text>
      )}
      <Row between wrap>
        <OrderStatusPill status={order.status} />
        <Text weight="bold">{format.birr(order.totalCents)}</Text>
      </Row>
      {money && (
        <Text variant="small" color={money.kind === "pending" ? "info" : "warningText"}>
          {t(`shop.money.${money.kind}`, { amount: format.birr(money.cents) })}
        </Text>
      )}
    </Card>
  );
}
