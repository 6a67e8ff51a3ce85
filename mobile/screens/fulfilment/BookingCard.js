import { useTranslation } from "react-i18next";

import Button from "../../components/buttons/Button";
import Card from "../../components/layout/Card";
import ListRow from "../../components/layout/ListRow";
import { useOnline } from "../../hooks/useOnline";
import { useFormat } from "../../utils/format";
import { KIND_ICONS } from "./booking";
import { hoursOf } from "./words";

/** When and where a share or an order changes hands. */
export default function BookingCard({ fulfilment, pickupPoint, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const { kind, start, address, phone } = fulfilment;
  return (
    <Card>
      {start && (
        <ListRow
          icon="calendar-outline"
          title={format.dayDate(start)}
          subtitle={hoursOf(fulfilment, format)}
        />
      )}
      <ListRow
        icon={KIND_ICONS[kind]}
        title={t(`fulfilment.kind.${kind}`)}
        subtitle={
          kind === "pickup"
            ? pickupPoint
            : [address, format.spaced(phone)].filter(Boolean).join("\n")
        }
      />
      {onChange && (
        <Button
          compact
          variant="secondary"
          label={t("fulfilment.change")}
          disabled={!online}
          onPress={onChange}
        />
      )}
    </Card>
  );
}
