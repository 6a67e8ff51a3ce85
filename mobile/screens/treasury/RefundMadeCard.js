import { useState } from "react";

import Button from "../../components/Button";
import Card from "../../components/Card";
import Divider from "../../components/Divider";
import SummaryRows from "../../components/SummaryRows";
import { useOnline } from "../../hooks/useOnline";
import { shownReference } from "../payments/paymentState";
import RefundRow from "../payments/RefundRow";
import { useWords } from "./useWords";

/** A recorded refund. A tap unfolds its details, and Void. */
export default function RefundMadeCard({ refund, title, onOpen }) {
  const { t, format } = useWords();
  const online = useOnline();
  const [unfolded, setUnfolded] = useState(false);
  const reference = shownReference(refund);
  const day = format.shortDate(refund.createdAt);
  const rows = [
    reference && { label: t("payments.field.reference"), value: reference },
    { label: t("treasury.refund.at"), value: format.dateTime(refund.createdAt) },
    refund.voidedAt && { label: t("treasury.void.at"), value: format.dateTime(refund.voidedAt) },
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
          label={t("treasury.void.open")}
          disabled={!online}
          onPress={() => onOpen({ kind: "void", refund })}
        />
      )}
    </Card>
  );
}
