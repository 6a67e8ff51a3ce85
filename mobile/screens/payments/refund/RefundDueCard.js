import { useTranslation } from "react-i18next";

import Avatar from "../../../components/art/Avatar";
import Button from "../../../components/buttons/Button";
import Card from "../../../components/layout/Card";
import ListRow from "../../../components/layout/ListRow";
import { useOnline } from "../../../hooks/useOnline";
import { useUser } from "../../../hooks/useUser";
import { useFormat } from "../../../utils/format";
import { moveTargets, refundCause } from "../manage/ledger";
import Remark from "../decide/Remark";

export default function RefundDueCard({ ledger, bill, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const targets = moveTargets(ledger, bill, useUser());
  return (
    <Card testID={`refund-due-${bill.id}`}>
      <ListRow
        left={<Avatar name={bill.displayName} />}
        title={bill.displayName}
        subtitle={[
          t(`ledger.refund.cause.${refundCause(bill, ledger.group)}`),
          bill.isNamed && t("members.named"),
        ]
          .filter(Boolean)
          .join(" · ")}
        value={format.birr(bill.refundDueCents)}
        valueColor="warningText"
      />
      {bill.hasCollected && <Remark tone="warning" text={t("ledger.refund.collected")} />}
      {bill.pendingCents > 0 && (
        <Remark
          tone="neutral"
          text={t("ledger.refund.morePending", { amount: format.birr(bill.pendingCents) })}
        />
      )}
      <Button
        compact
        variant="secondary"
        label={t("ledger.refund.open")}
        disabled={!online}
        onPress={() => onOpen({ kind: "refund", bill })}
      />
      {targets.length > 0 && (
        <Button
          compact
          variant="quiet"
          icon="arrow-forward"
          label={t("ledger.move.open")}
          disabled={!online}
          onPress={() => onOpen({ kind: "move", bill, targets })}
        />
      )}
    </Card>
  );
}
