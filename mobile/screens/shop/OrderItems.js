import { useTranslation } from "react-i18next";

import Card from "../../components/Card";
import Divider from "../../components/Divider";
import ListRow from "../../components/ListRow";
import Row from "../../components/Row";
import SummaryRows from "../../components/SummaryRows";
import Text from "../../components/Text";
import { useFormat } from "../../utils/format";
import ItemArt from "./ItemArt";
import { orderNumber } from "./orderState";
import OrderStatusPill from "./OrderStatusPill";
import { quantityText } from "./quantity";

export default function OrderItems({ order }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <Row between>
        <Text variant="label" color="textSecondary">{`#${orderNumber(order)}`}</Text>
        <OrderStatusPill status={order.status} />
      </Row>
      {order.items.map((line, index) => (
        <ListRow
          key={index}
          left={<ItemArt item={line} size={48} />}
          title={line.name}
          subtitle={`${quantityText(line, t, format)} × ${format.birr(line.priceCents)}`}
          value={order.items.length > 1 ? format.birr(line.lineCents) : undefined}
        />
      ))}
      <Divider />
      <SummaryRows
        rows={[{ label: t("shop.total"), value: format.birr(order.totalCents), strong: true }]}
      />
      {order.cancelReason && (
        <Text variant="small" color="errorText">
          {t("shop.cancel.because", { reason: order.cancelReason })}
        </Text>
      )}
    </Card>
  );
}
