import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/buttons/Button";
import Card from "../../../components/layout/Card";
import Divider from "../../../components/layout/Divider";
import SummaryRows from "../../../components/display/SummaryRows";
import { useOnline } from "../../../hooks/useOnline";
import { useFormat } from "../../../utils/format";
import { shownReference } from "../paymentState";
import RefundRow from "../track/RefundRow";

/** A recorded refund. A tap unfolds its details, and Void. */
export default function RefundMadeCard({ refund, title, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const [unfolded, setUnfolded] = useState(false);
  const reference = shownReference(refund);
  const day = format.shortDate(refund.createdAt);
  const rows = [
    reference && { label: t("payments.field.reference"), value: reference },
    { label: t("ledger.refund.at"), value: format.dateTime(refund.createdAt) },
    refund.voidedAt && { label: t("ledger.void.at"), value: format.dateTime(refund.voidedAt) },
    refund.voidedAt && { label: t("common.reason"), value: refund.voidReason },
  ];
  return (
    <Card>
      <RefundRow
        refund={refund}
        title={title}
        subtitle={title ? `${t(`payments.method.${refund.method}`)} · ${day}` : day}
        chevron={false}
        aria-expanded={unfolded}
        onPress={() => setUnfolded(!unfolded)}
      />
      {unfolded && <Divider />}
      {unfolded && <SummaryRows rows={rows} />}
      {unfolded && !refund.voidedAt && (
        <Button
          compact
          variant="dangerQuiet"
          icon="arrow-undo"
          label={t("ledger.void.open")}
          disabled={!online}
          onPress={() => onOpen({ kind: "void", refund })}
        />
      )}
    </Card>
  );
}
