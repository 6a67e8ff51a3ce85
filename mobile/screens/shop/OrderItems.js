import { useTranslation } from "react-i18next";

import Card from "../../components/layout/Card";
import Divider from "../../components/layout/Divider";
import ListRow from "../../components/layout/ListRow";
import Row from "../../components/layout/Row";
import SummaryRows from "../../components/display/SummaryRows";
import Text from "../../components/display/Text";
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
